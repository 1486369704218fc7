import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Icon, type IconName } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Text } from '@/components/shared/Text';
import { colors, sizes, spacing } from '@/theme/theme';

import type { FileState } from './useFileUri';

const ICONS = {
  offline: 'cloud-off',
  notUploaded: 'clock',
  failed: 'alert-circle',
  lowStorage: 'hard-drive',
} satisfies Record<string, IconName>;

interface FilePlaceholderProps {
  state: FileState;
  /** Shows only an icon, for a thumbnail. */
  isCompact?: boolean;
}

/** Fills its parent with the reason that a file is not shown. Renders nothing for a ready file. */
export function FilePlaceholder({ state, isCompact }: FilePlaceholderProps) {
  const { t } = useTranslation();
  if (state.status === 'ready') return null;

  if (state.status === 'loading') {
    return (
      <View style={[styles.placeholder, !isCompact && styles.padded]}>
        {!isCompact && <ActivityIndicator color={colors.accent} aria-label={t('state.loading')} />}
        {!isCompact && state.fraction > 0 && (
          <View style={styles.progress}>
            <ProgressBar fraction={state.fraction} label={t('drawings.file.downloading')} />
          </View>
        )}
      </View>
    );
  }

  const title = t(`drawings.file.${state.status}.title`);
  const icon = <Icon name={ICONS[state.status]} size={24} color={colors.textSecondary} />;
  if (isCompact) {
    return (
      <View accessible role="img" aria-label={title} style={styles.placeholder}>
        {icon}
      </View>
    );
  }
  return (
    <View style={[styles.placeholder, styles.padded]}>
      {icon}
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color={colors.textSecondary} style={styles.text}>
        {t(`drawings.file.${state.status}.message`)}
      </Text>
      {state.status !== 'offline' && (
        <Button
          variant="secondary"
          label={t(state.status === 'lowStorage' ? 'drawings.downloadAnyway' : 'action.retry')}
          onPress={state.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
  padded: { gap: spacing.md, padding: spacing.xl },
  progress: { width: '50%' },
  text: { maxWidth: sizes.dialog, textAlign: 'center' },
});
