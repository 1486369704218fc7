import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/platform/ServicesContext';
import { spacing } from '@/theme/theme';

interface CameraNoticeProps {
  reason: 'denied' | 'unavailable';
  onRetry(): void;
  onPickPhoto(): void;
}

/** Explains why there is no live preview, and offers the ways to continue. */
export function CameraNotice({ reason, onRetry, onPickPhoto }: CameraNoticeProps) {
  const { t } = useTranslation();
  const openSettings = useAction('camera.openSettings', useServices().openSettings);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera-off"
        tone="warning"
        title={t(`camera.${reason}Title`)}
        message={t(`camera.${reason}Message`)}
      >
        {reason === 'denied' ? (
          <Button icon="settings" label={t('camera.openSettings')} onPress={openSettings.run} />
        ) : (
          <Button label={t('action.retry')} onPress={onRetry} />
        )}
        <Button
          variant="secondary"
          icon="image"
          label={t('camera.pickFromLibrary')}
          onPress={onPickPhoto}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
