import type { PartOutline } from './findings';
import { groupByRoom } from './rooms';

export const ORDER_GAP = 2 ** 20;

/** Returns `parts` by floor, then room, then `order`. */
export function sortByPlanOrder<
  Item extends Pick<PartOutline, 'order' | 'partNumber' | 'floor' | 'room'>,
>(parts: readonly Item[]): Item[] {
  const sorted = [...parts].sort(
    (left, right) => left.order - right.order || left.partNumber - right.partNumber,
  );
  return groupByRoom(sorted).flatMap((group) => group.parts);
}

export function getLastOrder(parts: readonly PartOutline[]): number {
  return parts.reduce((highest, part) => Math.max(highest, part.order), 0);
}

/**
 * Returns the new `order` by part id that puts `movedParts` directly before `anchor`. Only they
 * change, unless the gap before `anchor` is used up: then the whole plan is spaced out again.
 */
export function getOrdersAfterMove(
  parts: readonly PartOutline[],
  movedParts: readonly PartOutline[],
  anchor: PartOutline,
): Map<string, number> {
  const previousOrder = parts.reduce(
    (highest, { order }) => (order < anchor.order ? Math.max(highest, order) : highest),
    anchor.order - ORDER_GAP,
  );
  const step = Math.floor((anchor.order - previousOrder) / (movedParts.length + 1));
  if (step > 0)
    return new Map(movedParts.map(({ id }, index) => [id, previousOrder + step * (index + 1)]));

  const movedIds = new Set(movedParts.map(({ id }) => id));
  const sequence = sortByPlanOrder(parts)
    .filter(({ id }) => !movedIds.has(id))
    .flatMap((part) => (part.id === anchor.id ? [...movedParts, part] : [part]));
  return new Map(sequence.map(({ id }, index) => [id, ORDER_GAP * (index + 1)]));
}
