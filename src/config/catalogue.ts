import type { Level } from '@/domain/entities';

/**
 * Material categories in the order of the government form, each with the level that it suggests.
 * The list reflects trade practice and is not official. Labels are the i18n keys `material.<code>`.
 */
export const MATERIAL_LEVELS = {
  sprayedCoating: 1,
  insulation: 2,
  chimneyInsulation: 2,
  foldedRoofInsulation: 2,
  fireproofCladding: 2,
  finishCoat: 3,
  corrugatedSlate: 3,
  slateBoard: 3,
  roofingSlate: 3,
  calciumSilicateBoard: 3,
  extrudedCementPanel: 3,
  pulpCementBoard: 3,
  vinylFloorTile: 3,
  ceramicSiding: 3,
  gypsumBoard: 3,
  rockWoolCeilingBoard: 3,
  other: 3,
} as const satisfies Record<string, Level>;

export type MaterialCode = keyof typeof MATERIAL_LEVELS;

export const MATERIAL_CODES = Object.keys(MATERIAL_LEVELS) as MaterialCode[];

/** Labels are the i18n keys `location.<code>`. */
export const LOCATION_CODES = [
  'floor',
  'skirting',
  'wall',
  'ceiling',
  'aboveCeiling',
  'beamOrColumn',
  'pipe',
  'duct',
  'exteriorWall',
  'roof',
] as const;

export type LocationCode = (typeof LOCATION_CODES)[number];

export function isMaterialCode(value: string): value is MaterialCode {
  return Object.hasOwn(MATERIAL_LEVELS, value);
}

export function isLocationCode(value: string): value is LocationCode {
  return LOCATION_CODES.some((code) => code === value);
}

/** Returns the category of a part's `materialCategory`, where free text counts as `other`. */
export function getMaterialCode(materialCategory: string): MaterialCode {
  return isMaterialCode(materialCategory) ? materialCategory : 'other';
}
