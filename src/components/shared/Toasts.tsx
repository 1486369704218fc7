import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { headerLayoutStore, type HeaderLayout } from '@/store/headerLayoutStore';
import { sizes, spacing } from '@/theme/theme';

import { Button } from './Button';
import { ToastStack } from './ToastStack';
import { useToastHeights } from './useToastHeights';

/** The `toasterId` of a toast with a description or a button, which never covers the sync bar. */
export const BELOW_HEADER_TOASTER_ID = 'belowHeader';

/** How far a toast that covers the sync bar may extend above and below it. */
const OVERHANG = { top: spacing.xs, bottom: spacing.sm };

/** Returns the focused screen's header. A screen without one gets that of a single row of buttons. */
function useHeaderLayout(): HeaderLayout {
  const { top } = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const header = useStore(headerLayoutStore, (state) => state.header);
  const width = Math.min(windowWidth - 2 * spacing.lg, sizes.dialog);
  const y = top + spacing.sm;
  return (
    header ?? {
      syncBar: { x: (windowWidth - width) / 2, y, width, height: sizes.syncBar },
      bottom: y + sizes.touchTarget + spacing.sm,
    }
  );
}

/**
 * Shows toasts in the column of the sync bar, where they leave the title, the header's buttons and
 * the main action free. Plain toasts cover the bar if they fit, and otherwise go below the header.
 */
export function Toasts() {
  const { syncBar, bottom } = useHeaderLayout();
  const detailedStack = useToastHeights();
  const plainStack = useToastHeights();
  // The peak height keeps a toast in place when the one beside it disappears.
  const isOverSyncBar = plainStack.peakHeight <= OVERHANG.top + syncBar.height + OVERHANG.bottom;
  const column = {
    left: syncBar.x,
    width: syncBar.width,
    minToastHeight: syncBar.height + 2 * OVERHANG.top,
  };

  return (
    <>
      <ToastStack
        {...column}
        toasterId={BELOW_HEADER_TOASTER_ID}
        top={bottom}
        onHeightChange={detailedStack.onHeightChange}
      />
      <ToastStack
        {...column}
        top={isOverSyncBar ? syncBar.y - OVERHANG.top : bottom + detailedStack.occupiedHeight}
        onHeightChange={plainStack.onHeightChange}
      />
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
  action: { paddingHorizontal: spacing.lg },
});
