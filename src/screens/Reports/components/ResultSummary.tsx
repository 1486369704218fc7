import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarkerSymbol } from '@/components/drawing/MarkerSymbol';
import { Card } from '@/components/shared/Card';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { Text } from '@/components/shared/Text';
import type { PartOutline } from '@/domain/findings';
import { countJudgements } from '@/domain/results';
import { formatNumber } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { JUDGEMENT_APPEARANCE, KEY_JUDGEMENTS } from '@/theme/appearance';
import { colors, radius, spacing, tones } from '@/theme/theme';

/** The totals by judgement, as a report's cover states them. */
export function ResultSummary({ parts }: { parts: PartOutline[] }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const counts = countJudgements(parts);
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('reports.sheet.results')}
        detail={t('government.categories.partCount', { count: parts.length })}
      />
      <Card>
        <View role="list" style={styles.totals}>
          {KEY_JUDGEMENTS.map((judgement) => (
            <View key={judgement} role="listitem" accessible style={styles.total}>
              <Text variant="label">{t(`judgement.${judgement}`)}</Text>
              <View style={styles.count}>
                <MarkerSymbol judgement={judgement} symbolScale={0.55} />
                <Text variant="display">{formatNumber(language, counts[judgement])}</Text>
              </View>
            </View>
          ))}
        </View>
        <View aria-hidden style={styles.bar}>
          {KEY_JUDGEMENTS.filter((judgement) => counts[judgement] > 0).map((judgement) => (
            <View
              key={judgement}
              style={[
                { flex: counts[judgement] },
                judgement !== 'unsurveyed' && {
                  backgroundColor: tones[JUDGEMENT_APPEARANCE[judgement].tone].color,
                },
              ]}
            />
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  total: { flexGrow: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: {
    height: spacing.sm,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.track,
  },
});
