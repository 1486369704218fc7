import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { useIsTablet } from '@/hooks/useIsTablet';
import { radius, shadows, sizes, spacing, typography } from '@/theme/theme';

/** Shows toasts at the top, small enough to leave the header's buttons and the main action free. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  const isTablet = useIsTablet();
  return (
    <Toaster
      theme="dark"
      position="top-center"
      offset={top + (isTablet ? spacing.lg : spacing.xs)}
      visibleToasts={2}
      toastOptions={{
        style: isTablet ? { ...styles.toast, ...styles.tabletToast } : styles.toast,
        textContainerStyle: styles.content,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
        buttonsStyle: styles.buttons,
        actionButtonStyle: styles.action,
        actionButtonTextStyle: typography.strong,
      }}
    />
  );
}

const styles = StyleSheet.create({
  toast: { paddingVertical: spacing.md, borderRadius: radius.card, ...shadows.floating },
  tabletToast: { width: sizes.dialog, alignSelf: 'center' },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { ...typography.strong, flex: 1 },
  description: { ...typography.caption, width: '100%' },
  buttons: { marginTop: 0 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xl },
});
