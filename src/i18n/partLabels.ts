import type { TFunction } from 'i18next';

import { isLocationCode, isMaterialCode, LOCATION_CODES, MATERIAL_CODES } from '@/config/catalogue';
import type { Part } from '@/domain/entities';
import { normalizeText } from '@/domain/text';

import { en } from './en';
import { ja } from './ja';

export function formatMaterial(t: TFunction, materialCategory: string): string {
  return isMaterialCode(materialCategory) ? t(`material.${materialCategory}`) : materialCategory;
}

export function formatLocation(t: TFunction, location: string): string {
  return isLocationCode(location) ? t(`location.${location}`) : location;
}

/** Returns text such as `Ceiling · Sprayed coating`. */
export function formatPartTitle(
  t: TFunction,
  part: Pick<Part, 'location' | 'materialCategory'>,
): string {
  return `${formatLocation(t, part.location)} · ${formatMaterial(t, part.materialCategory)}`;
}

/** Returns text such as `1F Boiler room`. */
export function formatPartRoom(part: Pick<Part, 'floor' | 'room'>): string {
  return `${part.floor} ${part.room}`;
}

function indexCodesByLabel<Code extends string>(
  codes: readonly Code[],
  labelSets: Record<Code, string>[],
): Map<string, string> {
  return new Map(
    labelSets.flatMap((labels) => codes.map((code) => [normalizeText(labels[code]), code])),
  );
}

const materialCodeByLabel = indexCodesByLabel(MATERIAL_CODES, [en.material, ja.material]).set(
  '屋根用折版断熱材',
  'foldedRoofInsulation',
);
const locationCodeByLabel = indexCodesByLabel(LOCATION_CODES, [en.location, ja.location]);

/** Returns the catalogue code of an English or Japanese label, and other text unchanged. */
export function parseMaterial(text: string): string {
  return materialCodeByLabel.get(normalizeText(text)) ?? text;
}

/** Returns the catalogue code of an English or Japanese label, and other text unchanged. */
export function parseLocation(text: string): string {
  return locationCodeByLabel.get(normalizeText(text)) ?? text;
}
