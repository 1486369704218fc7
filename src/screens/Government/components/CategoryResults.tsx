import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JudgementBadge } from '@/components/shared/Badge';
import { Card, Divider } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';
import type { PartOutline } from '@/domain/findings';
import { listCategoryResults } from '@/domain/results';
import { colors, sizes, spacing } from '@/theme/theme';

/** One result per material category, as the portal's own form asks for them. */
export function CategoryResults({ parts }: { parts: PartOutline[] }) {
  const { t } = useTranslation();
  return (
    <Card isList>
      <Text variant="heading" role="heading" style={styles.title}>
        {t('government.categories.heading')}
      </Text>
      <View role="list">
        {listCategoryResults(parts).map(({ material, judgement, partCount }, index) => (
          <View key={material} role="listitem">
            {index > 0 && <Divider />}
            <View style={styles.row}>
              <View style={styles.name}>
                <Text color={judgement ? colors.text : colors.textSecondary}>
                  {t(`material.${material}`)}
                </Text>
                {judgement && (
                  <Text variant="caption">
                    {t('government.categories.partCount', { count: partCount })}
                  </Text>
                )}
              </View>
              <View>
                {judgement ? (
                  <JudgementBadge judgement={judgement} />
                ) : (
                  <Text variant="caption">{t('government.categories.noParts')}</Text>
                )}
              </View>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
});
