import { normalizeText } from './text';

const ROOF_RANK = 1000;
const UNKNOWN_RANK = 2000;
const NUMBERED_FLOOR_PATTERN = /^(b|地下|m|中)?(\d{1,3})(?:f|階)?$/;
const ROOF_PATTERN = /^(?:rf?|r階|屋上階?|屋根|roof)$/;

const collator = new Intl.Collator('ja', { numeric: true });

/** Orders text as people read it: `Plan 2` before `Plan 10`. */
export function compareNaturally(first: string, second: string): number {
  return collator.compare(normalizeText(first), normalizeText(second));
}

function getFloorRank(floor: string): number {
  const text = normalizeText(floor);
  if (ROOF_PATTERN.test(text)) return ROOF_RANK;
  const [, prefix, digits] = NUMBERED_FLOOR_PATTERN.exec(text) ?? [];
  if (!digits) return UNKNOWN_RANK;
  if (prefix === 'b' || prefix === '地下') return -Number(digits);
  const isMezzanine = prefix !== undefined;
  return Number(digits) - (isMezzanine ? 0.5 : 0);
}

/** Orders floors from the lowest basement to the roof, followed by any other text. */
export function compareFloors(first: string, second: string): number {
  const rank = getFloorRank(first);
  const difference = rank - getFloorRank(second);
  return difference === 0 && rank === UNKNOWN_RANK ? compareNaturally(first, second) : difference;
}

/** True for spellings of one floor, such as `2F`, `２Ｆ` and `2階`. */
export function isSameFloor(first: string, second: string): boolean {
  return compareFloors(first, second) === 0;
}
