import { z } from 'zod';

import type { Part } from './entities';
import { requiredName } from './fieldSchemas';
import { groupBy } from './groupBy';
import { MAX_NAME_LENGTH, MAX_PROJECT_PART_COUNT, MAX_SAMPLE_COUNT } from './limits';
import { normalizeText } from './text';

/** What the plan says about a part, without any finding. */
export type PlannedPart = Pick<
  Part,
  'floor' | 'room' | 'location' | 'materialCategory' | 'plannedAction' | 'sampleCount'
>;

export function toPlannedPart({
  floor,
  room,
  location,
  materialCategory,
  plannedAction,
  sampleCount,
}: PlannedPart): PlannedPart {
  return { floor, room, location, materialCategory, plannedAction, sampleCount };
}

/** Parts with equal keys describe the same material at the same position. */
export function getPlannedPartKey({
  floor,
  room,
  location,
  materialCategory,
}: PlannedPart): string {
  return normalizeText([floor, room, location, materialCategory].join('\n'));
}

/**
 * Spells each floor and room as `existingParts`, or an earlier entry of `plannedParts`, does.
 * Otherwise `１Ｆ` from a Japanese keyboard would start a second floor beside `1F`.
 */
export function unifyRoomNames(
  existingParts: PlannedPart[],
  plannedParts: PlannedPart[],
): PlannedPart[] {
  const spellings = new Map<string, string>();
  function getSpelling(name: string, scope = ''): string {
    const key = `${scope}\n${normalizeText(name)}`;
    const spelling = spellings.get(key) ?? name;
    spellings.set(key, spelling);
    return spelling;
  }
  return [...existingParts, ...plannedParts]
    .map((part) => {
      const floor = getSpelling(part.floor);
      return { ...part, floor, room: getSpelling(part.room, floor) };
    })
    .slice(existingParts.length);
}

export function isWithinPartLimit(existingCount: number, addedCount: number): boolean {
  return existingCount + addedCount <= MAX_PROJECT_PART_COUNT;
}

export const plannedPartSchema = z
  .object({
    floor: requiredName,
    room: requiredName,
    location: requiredName,
    materialCategory: z.string().min(1, 'validation.choiceRequired'),
    isSampled: z.boolean(),
    sampleCount: z.int().min(0).max(MAX_SAMPLE_COUNT),
  })
  .refine((values) => !values.isSampled || values.sampleCount >= 1, {
    path: ['sampleCount'],
    message: 'plan.error.sampleCount',
  })
  .transform(({ isSampled, sampleCount, ...names }): PlannedPart => ({
    ...names,
    plannedAction: isSampled ? 'sample' : 'visual',
    sampleCount: isSampled ? sampleCount : 0,
  }));

export type PlannedPartValues = z.input<typeof plannedPartSchema>;

/** Splits names that are separated by line breaks or commas, and drops empty and repeated ones. */
export function splitNames(text: string): string[] {
  const names = text
    .replaceAll('\0', '')
    .split(/[\n,、，]/)
    .map((name) => name.trim());
  return [...groupBy(names.filter(Boolean), normalizeText).values()].flatMap((spellings) =>
    spellings.slice(0, 1),
  );
}

export const nameListSchema = z
  .string()
  .transform(splitNames)
  .refine((names) => names.length > 0, 'validation.required')
  .refine(
    (names) => names.every((name) => name.length <= MAX_NAME_LENGTH),
    'validation.nameTooLong',
  );

const checklistItemSchema = z.object({
  location: z.string(),
  materialCategory: z.string(),
  isChecked: z.boolean(),
});

export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const DEFAULT_ROOM_CHECKLIST: ChecklistItem[] = [
  { location: 'floor', materialCategory: 'vinylFloorTile', isChecked: true },
  { location: 'skirting', materialCategory: 'other', isChecked: true },
  { location: 'wall', materialCategory: 'gypsumBoard', isChecked: true },
  { location: 'ceiling', materialCategory: 'rockWoolCeilingBoard', isChecked: true },
  { location: 'aboveCeiling', materialCategory: 'sprayedCoating', isChecked: false },
  { location: 'beamOrColumn', materialCategory: 'fireproofCladding', isChecked: false },
  { location: 'pipe', materialCategory: 'insulation', isChecked: false },
];

export const newRoomsSchema = z.object({
  floor: requiredName,
  rooms: nameListSchema,
  checklist: z
    .array(checklistItemSchema)
    .refine((items) => items.some((item) => item.isChecked), 'plan.error.checklist'),
});

export function buildRoomParts({
  floor,
  rooms,
  checklist,
}: z.output<typeof newRoomsSchema>): PlannedPart[] {
  const items = checklist.filter((item) => item.isChecked);
  return rooms.flatMap((room) =>
    items.map(({ location, materialCategory }) => ({
      floor,
      room,
      location,
      materialCategory,
      plannedAction: 'visual',
      sampleCount: 0,
    })),
  );
}

/** Returns `name` with its last number raised to the next value that `usedNames` lacks, or ''. */
export function proposeNextName(name: string, usedNames: readonly string[]): string {
  const match = /^(.*?)(\d+)(\D*)$/.exec(name.normalize('NFKC'));
  if (!match) return '';
  const [, prefix = '', digits = '', suffix = ''] = match;
  const used = new Set(usedNames.map(normalizeText));
  for (let value = BigInt(digits) + 1n; ; value += 1n) {
    const candidate = `${prefix}${String(value).padStart(digits.length, '0')}${suffix}`;
    if (!used.has(normalizeText(candidate))) return candidate;
  }
}
