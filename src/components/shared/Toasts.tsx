import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster, type ToasterProps } from 'sonner-native';

import { useFontScale } from '@/hooks/useFontScale';
import { useIsTablet } from '@/hooks/useIsTablet';
import { MAX_FONT_SCALE, radius, shadows, sizes, spacing, typography } from '@/theme/theme';

import { Button } from './Button';

/** The `toasterId` of a toast with a description or a button, which is too high for the top edge. */
export const BELOW_HEADER_TOASTER_ID = 'belowHeader';

/** The height of a `Screen`'s header at the default text size. */
const HEADER_HEIGHT = { phone: 116, tablet: 80 };

/** Shows toasts where they leave the header's buttons and the main action free. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  const fontScale = useFontScale();
  const isTablet = useIsTablet();
  const headerHeight = HEADER_HEIGHT[isTablet ? 'tablet' : 'phone'] * Math.max(1, fontScale);
  const sharedProps: ToasterProps = {
    theme: 'dark',
    position: 'top-center',
    visibleToasts: 2,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    toastOptions: {
      style: isTablet ? { ...styles.toast, ...styles.tabletToast } : styles.toast,
      toastContentStyle: styles.row,
      textContainerStyle: styles.content,
      titleStyle: styles.title,
      descriptionStyle: styles.description,
      buttonsStyle: styles.buttons,
    },
  };
  return (
    <>
      <Toaster {...sharedProps} id={BELOW_HEADER_TOASTER_ID} offset={top + headerHeight} />
      <Toaster {...sharedProps} offset={top + (isTablet ? spacing.lg : spacing.xs)} />
    </>
  );
}

/** Renders a toast's `action`. The library's own button has no accessibility role. */
export function renderToastAction(label: string, onPress: () => void): ReactElement {
  return (
    <Button isCompact variant="tinted" label={label} onPress={onPress} style={styles.action} />
  );
}

const styles = StyleSheet.create({
  toast: { paddingVertical: spacing.md, borderRadius: radius.card, ...shadows.floating },
  tabletToast: { width: sizes.dialog, alignSelf: 'center' },
  row: { gap: spacing.md },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { ...typography.strong, flex: 1 },
  description: { ...typography.caption, width: '100%', marginTop: 0 },
  buttons: { marginTop: 0, marginLeft: 'auto' },
  action: { paddingHorizontal: spacing.lg },
});
