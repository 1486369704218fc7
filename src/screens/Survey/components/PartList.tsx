import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CardSegment } from '@/components/shared/CardSegment';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { VirtualList } from '@/components/shared/VirtualList';
import type { PartSummary } from '@/domain/findings';
import { groupByRoom, type RoomGroup } from '@/domain/rooms';
import { spacing } from '@/theme/theme';

type Room = RoomGroup<PartSummary>;

type ListItem =
  | { type: 'room'; key: string; room: Room }
  | { type: 'part'; key: string; part: PartSummary; isFirst: boolean; isLast: boolean };

interface PartListProps {
  parts: PartSummary[];
  renderPart(part: PartSummary): ReactNode;
  /** Content at the right edge of a room's heading. */
  renderRoomDetail?(room: Room): ReactNode;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** The list scrolls to this part whenever it changes. */
  activePartId?: string;
  /** The list scrolls to its start whenever this changes. */
  scrollResetKey?: string;
  contentStyle?: StyleProp<ViewStyle>;
}

function buildItems(parts: PartSummary[]): ListItem[] {
  return groupByRoom(parts).flatMap((room): ListItem[] => [
    { type: 'room', key: room.key, room },
    ...room.parts.map((part, index): ListItem => {
      const isLast = index === room.parts.length - 1;
      return { type: 'part', key: part.id, part, isFirst: index === 0, isLast };
    }),
  ]);
}

/** A virtualized list of parts, with one card per room. */
export function PartList({
  parts,
  renderPart,
  renderRoomDetail,
  header,
  emptyState,
  activePartId,
  scrollResetKey,
  contentStyle,
}: PartListProps) {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const isLoaded = useRef(false);
  const items = useMemo(() => buildItems(parts), [parts]);

  function revealActivePart(): void {
    const list = listRef.current;
    const index = items.findIndex((item) => item.key === activePartId);
    if (!list || index < 0) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index >= endIndex)
      void list.scrollToIndex({ index, viewPosition: 0.5 });
  }

  function handleLoad(): void {
    isLoaded.current = true;
    revealActivePart();
  }

  const followActivePart = useEffectEvent(() => {
    // computeVisibleIndices throws before the list's first layout.
    if (isLoaded.current) revealActivePart();
  });
  useEffect(() => followActivePart(), [activePartId]);

  return (
    <VirtualList
      ref={listRef}
      data={items}
      scrollResetKey={scrollResetKey}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'room' ? (
          <SectionHeader title={`${item.room.floor} · ${item.room.room}`}>
            {renderRoomDetail?.(item.room)}
          </SectionHeader>
        ) : (
          <View style={item.isLast && styles.lastPart}>
            <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
              {renderPart(item.part)}
            </CardSegment>
          </View>
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onLoad={handleLoad}
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  lastPart: { paddingBottom: spacing.sm },
});
