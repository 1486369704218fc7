import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { Issue } from '@/domain/governmentIssues';
import { colors, sizes, spacing } from '@/theme/theme';

export function IssueList({ issues, onSelect }: { issues: Issue[]; onSelect(issue: Issue): void }) {
  const { t } = useTranslation();
  return (
    <View>
      {issues.map((issue, index) => (
        <Fragment key={issue.name}>
          {index > 0 && <Divider />}
          <Touchable onPress={() => onSelect(issue)} style={styles.row}>
            <Icon name="x-circle" size={18} color={colors.danger} />
            <Text style={styles.text}>
              {t(`government.issue.${issue.code}`, {
                label: t(`government.field.${issue.name}`),
                digitCount: issue.digitCount,
              })}
            </Text>
            <Icon name="chevron-right" size={18} color={colors.textSecondary} />
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
