import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { PartOutline } from '@/domain/findings';
import { countOutdatedParts } from '@/domain/labResults';
import type { SampleGroup } from '@/domain/samples';
import { formatPartRoom } from '@/i18n/partLabels';
import { colors, spacing } from '@/theme/theme';

import { describeSample } from '../describeSample';
import { RESULT_APPEARANCE } from '../sampleAppearance';

export function SampleRow({
  group,
  onPress,
}: {
  group: SampleGroup<PartOutline>;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const { sampleId, sample, parts } = group;
  const { tone, icon } = RESULT_APPEARANCE[sample?.result ?? 'waiting'];
  const status = sample ? t(`sampleResult.${sample.result}`) : t('samples.waiting');
  const description = describeSample(t, group);
  const rooms = [...new Set(parts.map(formatPartRoom))].join(' · ');
  const outdatedCount = countOutdatedParts(group);
  const warning = outdatedCount > 0 && t('samples.outdatedParts', { count: outdatedCount });

  return (
    <Touchable
      aria-label={[sampleId, status, description, warning].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.heading}>
        <Text variant="heading" numberOfLines={1} style={styles.sampleId}>
          {sampleId}
        </Text>
        <Badge label={status} tone={tone} icon={icon} />
      </View>
      <Text variant="caption" color={colors.text} numberOfLines={2}>
        {description}
      </Text>
      {rooms !== '' && (
        <Text variant="caption" numberOfLines={1}>
          {rooms}
        </Text>
      )}
      {sample?.result === 'detected' && sample.asbestosTypes.length > 0 && (
        <Text variant="caption" color={colors.danger}>
          {sample.asbestosTypes.map((type) => t(`asbestosType.${type}`)).join(' · ')}
        </Text>
      )}
      {warning && (
        <Text variant="label" color={colors.warning}>
          {warning}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sampleId: { flex: 1 },
});
