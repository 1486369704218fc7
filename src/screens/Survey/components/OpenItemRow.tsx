import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { PartSummary } from '@/domain/findings';
import { listOpenItems, type OpenItem } from '@/domain/partFilters';
import { formatPartTitle } from '@/i18n/partLabels';
import { colors, spacing, type Tone } from '@/theme/theme';

import { PartNumber, partRowStyles } from './PartRow';

const APPEARANCE: Record<OpenItem, { icon: IconName; tone: Tone }> = {
  unsurveyed: { icon: 'circle', tone: 'neutral' },
  unplotted: { icon: 'map-pin', tone: 'danger' },
  noPhoto: { icon: 'camera-off', tone: 'warning' },
  noSampleId: { icon: 'package', tone: 'accent' },
  visualOnly: { icon: 'eye', tone: 'violet' },
};

export function OpenItemRow({ part, onPress }: { part: PartSummary; onPress(): void }) {
  const { t } = useTranslation();
  const title = formatPartTitle(t, part);
  const badges = listOpenItems(part).map((kind) => ({
    ...APPEARANCE[kind],
    label: t(`survey.openItems.kind.${kind}`),
  }));
  const number = t('survey.partNumber', { partNumber: part.partNumber });
  return (
    <Touchable
      aria-label={[number, title, ...badges.map((badge) => badge.label)].join(', ')}
      onPress={onPress}
      style={partRowStyles.row}
    >
      <PartNumber partNumber={part.partNumber} />
      <View style={partRowStyles.lines}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      </View>
      <Icon name="chevron-right" size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
});
