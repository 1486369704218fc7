import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/shared/CardSegment';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import { VirtualList } from '@/components/shared/VirtualList';
import type { PartOutline } from '@/domain/findings';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { formatLocation, formatMaterial, formatPartTitle } from '@/i18n/partLabels';
import { movePartsBefore } from '@/repositories/parts';
import { colors, sizes, spacing } from '@/theme/theme';

import { buildPlanRows, type GroupRow, type PlanRow } from '../planRows';
import { PlannedActionBadge } from './PlannedActionBadge';

interface PlanListProps {
  parts: PartOutline[];
  mode: 'view' | 'edit' | 'reorder';
  selectedPartId?: string;
  onPartPress(part: PartOutline): void;
  onGroupMenu(row: GroupRow): void;
}

export function PlanList({ parts, mode, selectedPartId, onPartPress, onGroupMenu }: PlanListProps) {
  const { t } = useTranslation();
  const rows = useMemo(() => buildPlanRows(parts), [parts]);

  function renderGroup(row: GroupRow) {
    const isFloor = row.kind === 'floor';
    const fullName = isFloor ? row.floor : `${row.floor} ${row.name}`;
    const header = (
      <View style={[styles.header, isFloor ? styles.floorHeader : styles.roomHeader]}>
        <Text
          variant={isFloor ? 'title' : 'heading'}
          role="heading"
          numberOfLines={2}
          style={styles.name}
        >
          {row.name}
        </Text>
        <Text variant="caption" style={styles.count}>
          {t('plan.partCount', { count: row.parts.length })}
        </Text>
        {mode === 'reorder' && <MoveButtons row={row} name={fullName} />}
        {mode === 'edit' && (
          <IconButton
            variant="plain"
            icon="more-vertical"
            label={t('plan.groupMenu', { name: fullName })}
            onPress={() => onGroupMenu(row)}
          />
        )}
      </View>
    );
    if (isFloor) return header;
    return (
      <CardSegment isFirst isLast={false}>
        {header}
      </CardSegment>
    );
  }

  function renderRow(row: PlanRow) {
    if (row.kind !== 'part') return renderGroup(row);
    const { part } = row;
    return (
      <View style={!row.nextParts && styles.lastPart}>
        <CardSegment isFirst={false} isLast={!row.nextParts}>
          <ListRow
            leading={
              <Text variant="caption" style={styles.number}>
                {part.partNumber}
              </Text>
            }
            title={formatLocation(t, part.location)}
            subtitle={formatMaterial(t, part.materialCategory)}
            trailing={mode === 'reorder' ? undefined : <PlannedActionBadge part={part} />}
            actions={
              mode === 'reorder' && <MoveButtons row={row} name={formatPartTitle(t, part)} />
            }
            isSelected={part.id === selectedPartId}
            onPress={mode === 'edit' ? () => onPartPress(part) : undefined}
          />
        </CardSegment>
      </View>
    );
  }

  return (
    <VirtualList
      data={rows}
      // A list without buttons needs the focus itself to be scrolled from a keyboard.
      tabIndex={mode === 'view' ? 0 : undefined}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}

function MoveButtons({
  row: { parts, previousParts, nextParts },
  name,
}: {
  row: PlanRow;
  name: string;
}) {
  const { t } = useTranslation();
  const { context } = useAccount();
  // Moving down is the next row moving up, which leaves the position of the room and floor intact.
  const swap = useAction(
    'plan.reorder',
    ([anchor]: PartOutline[] = [], laterParts: PartOutline[] = []) =>
      anchor && movePartsBefore(context, laterParts, anchor),
  );
  return (
    <>
      <IconButton
        variant="plain"
        color={colors.accent}
        icon="arrow-up"
        label={t('plan.moveUp', { name })}
        disabled={!previousParts}
        onPress={() => swap.run(previousParts, parts)}
      />
      <IconButton
        variant="plain"
        color={colors.accent}
        icon="arrow-down"
        label={t('plan.moveDown', { name })}
        disabled={!nextParts}
        onPress={() => swap.run(parts, nextParts)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
  },
  floorHeader: { paddingLeft: spacing.xs },
  roomHeader: { minHeight: sizes.control, paddingLeft: spacing.lg },
  name: { flexShrink: 1 },
  count: { flexGrow: 1, flexShrink: 0, paddingHorizontal: spacing.sm },
  number: { minWidth: spacing.xl },
  lastPart: { paddingBottom: spacing.md },
});
