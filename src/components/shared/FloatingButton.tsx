import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows, sizes, spacing } from '@/theme/theme';

import { Button, type ButtonProps } from './Button';

/** The bottom padding that keeps the last row of a list clear of a `FloatingButton`. */
export function useFloatingButtonClearance(): number {
  return useSafeAreaInsets().bottom + sizes.control + spacing.xxl;
}

/** The button that creates an item, at the bottom right of a list. */
export function FloatingButton({
  icon = 'plus',
  ...props
}: Pick<ButtonProps, 'label' | 'icon' | 'disabled' | 'onPress'>) {
  const { bottom } = useSafeAreaInsets();
  return <Button icon={icon} {...props} style={[styles.button, { bottom: bottom + spacing.lg }]} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg, ...shadows.floating },
});
