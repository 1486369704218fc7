import type { PartOutline } from '@/domain/findings';
import { listFloors } from '@/domain/rooms';
import { normalizeText } from '@/domain/text';

/** Lists the plan's floors, or the rooms of `floor`. */
export function listGroupNames(
  parts: PartOutline[],
  kind: 'floor' | 'room',
  floor: string,
): string[] {
  if (kind === 'floor') return listFloors(parts);
  const floorKey = normalizeText(floor);
  const floorParts = parts.filter((part) => normalizeText(part.floor) === floorKey);
  return [...new Set(floorParts.map((part) => part.room))];
}

export function filterUsedNames(names: string[], usedNames: string[]): string[] {
  const used = new Set(usedNames.map(normalizeText));
  return names.filter((name) => used.has(normalizeText(name)));
}
