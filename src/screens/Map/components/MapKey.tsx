import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarkerSymbol } from '@/components/drawing/MarkerSymbol';
import { Text } from '@/components/shared/Text';
import { LEVELS } from '@/domain/entities';
import { KEY_JUDGEMENTS, LEVEL_APPEARANCE } from '@/theme/appearance';
import { colors, opacity, spacing } from '@/theme/theme';

/** Explains the marker shapes and the colours of impact areas. */
export function MapKey() {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('map.tab.key')} style={styles.key}>
      {KEY_JUDGEMENTS.map((judgement) => (
        <View key={judgement} style={styles.entry}>
          <MarkerSymbol judgement={judgement} symbolScale={0.45} />
          <Text variant="badge" color={colors.textSecondary}>
            {t(`judgementShort.${judgement}`)}
          </Text>
        </View>
      ))}
      <View style={styles.levels}>
        {LEVELS.map((level) => (
          <View key={level} style={styles.entry}>
            <View style={[styles.area, { borderColor: LEVEL_APPEARANCE[level].color }]}>
              <View style={[styles.areaFill, { backgroundColor: LEVEL_APPEARANCE[level].color }]} />
            </View>
            <Text variant="badge" color={colors.textSecondary}>
              {t('level.long', { level })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  levels: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', columnGap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', minHeight: spacing.xl },
  area: { width: spacing.lg, height: spacing.md, marginHorizontal: spacing.xs, borderWidth: 1.5 },
  areaFill: { flex: 1, opacity: opacity.impactFill },
});
