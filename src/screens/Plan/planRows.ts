import type { Part } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import { groupBy } from '@/domain/groupBy';
import { groupByRoom } from '@/domain/rooms';

interface RowPosition {
  key: string;
  /** The parts that the row stands for. */
  parts: PartOutline[];
  /** The parts of the neighbouring rows of the same kind, within the same floor or room. */
  previousParts?: PartOutline[];
  nextParts?: PartOutline[];
}

export type GroupRow = RowPosition & { kind: 'floor' | 'room'; floor: string; name: string };
/** A floor or a room, with its whole records as they were when its menu opened. */
export type PartGroup = Pick<GroupRow, 'kind' | 'floor' | 'name'> & { parts: Part[] };
export type PartRow = RowPosition & { kind: 'part'; part: PartOutline };
export type PlanRow = GroupRow | PartRow;

function getPosition(siblings: PartOutline[][], index: number): Omit<RowPosition, 'key'> {
  return {
    parts: siblings[index] ?? [],
    previousParts: siblings[index - 1],
    nextParts: siblings[index + 1],
  };
}

function buildPartRows(parts: PartOutline[]): PartRow[] {
  const siblings = parts.map((part) => [part]);
  return parts.map((part, index) => ({
    kind: 'part',
    key: part.id,
    part,
    ...getPosition(siblings, index),
  }));
}

function buildRoomRows(floorParts: PartOutline[]): PlanRow[] {
  const rooms = groupByRoom(floorParts);
  const siblings = rooms.map((room) => room.parts);
  return rooms.flatMap(({ key, floor, room, parts }, index): PlanRow[] => [
    { kind: 'room', key, floor, name: room, ...getPosition(siblings, index) },
    ...buildPartRows(parts),
  ]);
}

/** Flattens the plan into floor, room and part rows for a virtualized list. */
export function buildPlanRows(parts: PartOutline[]): PlanRow[] {
  const floors = groupBy(parts, (part) => part.floor);
  const siblings = [...floors.values()];
  return [...floors].flatMap(([floor, floorParts], index): PlanRow[] => [
    { kind: 'floor', key: floor, floor, name: floor, ...getPosition(siblings, index) },
    ...buildRoomRows(floorParts),
  ]);
}
