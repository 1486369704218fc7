import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** By default FlashList follows a row that moves, so a search or a filter would scroll the list. */
const FIXED_SCROLL_OFFSET = { disabled: true };

/**
 * Sends a layout event only to the cell's current handler. The event can arrive after the list has
 * shrunk, and FlashList throws for an index that it no longer has.
 */
function ListCell({ onLayout, ...props }: ViewProps) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}

/**
 * The app's FlashList. Do not derive `data` from a deferred value: FlashList updates its layouts
 * during render, and throws for a layout event that arrives before a deferred render commits.
 */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
