import type { Part } from './entities';
import { groupBy } from './groupBy';

type RoomFields = Pick<Part, 'floor' | 'room'>;

export interface RoomGroup<Item = Part> extends RoomFields {
  key: string;
  parts: Item[];
}

export function getRoomKey({ floor, room }: RoomFields): string {
  return `${floor}\n${room}`;
}

/** Groups `parts` by room. Floors, and the rooms of a floor, keep the order of first appearance. */
export function groupByRoom<Item extends RoomFields>(parts: readonly Item[]): RoomGroup<Item>[] {
  return [...groupBy(parts, (part) => part.floor)].flatMap(([floor, floorParts]) =>
    [...groupBy(floorParts, (part) => part.room)].map(([room, roomParts]) => ({
      key: getRoomKey({ floor, room }),
      floor,
      room,
      parts: roomParts,
    })),
  );
}

export function listFloors(parts: readonly RoomFields[]): string[] {
  return [...new Set(parts.map((part) => part.floor))];
}
