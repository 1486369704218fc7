import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, JudgementBadge, LevelBadge } from '@/components/shared/Badge';
import { Icon } from '@/components/shared/Icon';
import { CheckMark } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { isLevelRequired, isSurveyed, type Finding, type PartSummary } from '@/domain/findings';
import { formatLocation, formatMaterial, formatPartTitle } from '@/i18n/partLabels';
import { colors, sizes, spacing } from '@/theme/theme';

import { describeFinding } from '../describeFinding';

interface PartRowProps {
  part: PartSummary;
  onPress(): void;
  onLongPress?(): void;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  isHighlighted?: boolean;
}

export function PartRow({ part, onPress, onLongPress, isChecked, isHighlighted }: PartRowProps) {
  const { t } = useTranslation();
  const label = [
    t('survey.partNumber', { partNumber: part.partNumber }),
    formatPartTitle(t, part),
    describeFinding(t, part),
    part.photoCount > 0 && t('survey.photoCount', { count: part.photoCount }),
    part.plotCount === 0 && t('survey.unplotted'),
  ];
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[partRowStyles.row, isHighlighted && styles.highlighted]}
    >
      {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      <PartRowContent {...part} />
    </Touchable>
  );
}

/** Takes the fields as props, so that a save renders again only the row that it changed. */
const PartRowContent = memo(function PartRowContent(part: PartSummary) {
  const { t } = useTranslation();
  return (
    <>
      <PartNumber partNumber={part.partNumber} />
      <View style={partRowStyles.lines}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.location}>
            {formatLocation(t, part.location)}
          </Text>
          <FindingBadges finding={part} />
        </View>
        <View style={styles.line}>
          <Text variant="caption" numberOfLines={1} style={styles.material}>
            {[formatMaterial(t, part.materialCategory), part.sampleId].filter(Boolean).join(' · ')}
          </Text>
          {part.photoCount > 0 && (
            <>
              <Text variant="caption">·</Text>
              <Icon name="camera" size={13} color={colors.textSecondary} />
              <Text variant="caption">{part.photoCount}</Text>
            </>
          )}
          {part.plotCount === 0 && (
            <>
              <Text variant="caption">·</Text>
              <Text variant="caption" color={colors.danger} style={styles.unplotted}>
                {t('survey.unplotted')}
              </Text>
            </>
          )}
        </View>
      </View>
    </>
  );
});

export function PartNumber({ partNumber }: { partNumber: number }) {
  return (
    <Text variant="label" style={styles.number}>
      {partNumber}
    </Text>
  );
}

export function FindingBadges({ finding }: { finding: Finding }) {
  const { t } = useTranslation();
  if (finding.inaccessibleReason !== null && !isSurveyed(finding)) {
    return <Badge tone="warning" icon="slash" label={t('survey.notInspected')} />;
  }
  return (
    <>
      {finding.level !== null && isLevelRequired(finding.judgement) && (
        <LevelBadge level={finding.level} />
      )}
      <JudgementBadge judgement={finding.judgement} />
    </>
  );
}

export const partRowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 2 },
});

const styles = StyleSheet.create({
  highlighted: { backgroundColor: colors.accentTint },
  number: { minWidth: spacing.xl },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  location: { flex: 1 },
  material: { flexShrink: 1 },
  unplotted: { flexShrink: 0 },
});
