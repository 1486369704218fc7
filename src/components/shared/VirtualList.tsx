import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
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

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** The list scrolls to its start whenever this changes. Pass the search text and the filter. */
  scrollResetKey?: string;
}

/**
 * The app's FlashList. Do not derive `data` from a deferred value: FlashList updates its layouts
 * during render, and throws for a layout event that arrives before a deferred render commits.
 */
export function VirtualList<Item>({ ref, scrollResetKey, ...props }: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const appliedResetKey = useRef(scrollResetKey);
  useImperativeHandle(ref, () => listRef.current!);
  useEffect(() => {
    if (appliedResetKey.current === scrollResetKey) return;
    appliedResetKey.current = scrollResetKey;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
