import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { Text } from '@/components/shared/Text';
import { isSafeTarget, planBulkEdit } from '@/domain/bulkEdit';
import type { Part } from '@/domain/entities';
import { isSameMaterial, type FindingChange } from '@/domain/findings';
import { formatMaterial } from '@/i18n/partLabels';
import { spacing } from '@/theme/theme';

import { describeFinding } from '../describeFinding';
import { usePartSummaries } from '../hooks/usePartSummaries';
import { useSelection } from '../hooks/useSelection';
import { BulkSaveFooter } from './BulkSaveFooter';
import { PartList } from './PartList';
import { PartRow } from './PartRow';

interface SameMaterialSheetProps {
  source: Part;
  onSave(changes: FindingChange[]): void;
  onClose(): void;
}

/** Copies the finding of `source` to the chosen parts of the same material. */
export function SameMaterialSheet({ source, onSave, onClose }: SameMaterialSheetProps) {
  const { t } = useTranslation();
  const matchingParts = usePartSummaries(source.projectId).filter(
    (part) =>
      part.id !== source.id && isSameMaterial(part.materialCategory, source.materialCategory),
  );
  const possibleChanges = planBulkEdit(matchingParts, source);
  const candidateIds = new Set(possibleChanges.map(({ part }) => part.id));
  const candidates = matchingParts.filter(({ id }) => candidateIds.has(id));
  const safeParts = candidates.filter((part) => isSafeTarget(part, source));
  const selection = useSelection(() => safeParts);
  const changes = possibleChanges.filter(({ part }) => selection.includes(part));

  const title = t('survey.sameMaterial.title');
  const subtitle = `${formatMaterial(t, source.materialCategory)} · ${describeFinding(t, source)}`;

  if (candidates.length === 0) {
    return (
      <Sheet title={title} subtitle={subtitle} onClose={onClose}>
        <Notice
          tone="neutral"
          icon="info"
          title={t('survey.sameMaterial.emptyTitle')}
          message={t('survey.sameMaterial.emptyMessage')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      layout="list"
      onClose={onClose}
      footer={<BulkSaveFooter changes={changes} onSave={() => onSave(changes)} />}
    >
      <View style={styles.toolbar}>
        <Text variant="caption" style={styles.hint}>
          {safeParts.length < candidates.length
            ? t('survey.sameMaterial.untickedHint')
            : t('survey.partCount', { count: candidates.length })}
        </Text>
        <Button
          variant="tinted"
          isCompact
          label={t(
            changes.length === candidates.length
              ? 'survey.selection.clearAll'
              : 'survey.selection.selectAll',
          )}
          onPress={() => selection.toggle(candidates)}
        />
      </View>
      <PartList
        parts={candidates}
        renderPart={(part) => (
          <PartRow
            part={part}
            isChecked={selection.includes(part)}
            onPress={() => selection.toggle([part])}
          />
        )}
        contentStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  hint: { flex: 1 },
  list: { paddingHorizontal: spacing.md },
});
