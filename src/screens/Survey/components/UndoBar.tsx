import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { colors, radius, spacing } from '@/theme/theme';

import type { BulkEdit } from '../hooks/useBulkEdit';

/** Stays until it is dismissed, so that the result can be checked before deciding to undo it. */
export function UndoBar({ bulkEdit }: { bulkEdit: BulkEdit }) {
  const { t } = useTranslation();
  if (bulkEdit.updatedCount === 0) return null;
  return (
    <View style={styles.bar}>
      <Text variant="label" role="alert" color={colors.textInverse} style={styles.message}>
        {t('survey.bulk.updated', { count: bulkEdit.updatedCount })}
      </Text>
      <Button variant="tinted" isCompact label={t('action.undo')} onPress={bulkEdit.undo} />
      <IconButton
        variant="plain"
        icon="x"
        color={colors.textInverse}
        label={t('action.close')}
        onPress={bulkEdit.dismissUndo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingRight: spacing.sm },
});
