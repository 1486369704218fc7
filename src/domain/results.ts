/** Rules for summarizing judgements, shared by the reports and the government form. */
import { getMaterialCode, MATERIAL_CODES, type MaterialCode } from '@/config/catalogue';

import { JUDGEMENTS, type Judgement, type Part, type QuantityUnit } from './entities';
import { groupBy } from './groupBy';

type JudgedPart = Pick<Part, 'judgement'>;

/** `absent` is last, so that it describes a category only when every part of it is absent. */
const JUDGEMENT_PRECEDENCE: Judgement[] = [
  'present',
  'deemedPresent',
  'pendingAnalysis',
  'unsurveyed',
  'absent',
];

export interface CategoryResult {
  material: MaterialCode;
  /** Null when the project has no part of the category. */
  judgement: Judgement | null;
  partCount: number;
}

export interface QuantityTotal {
  materialCategory: string;
  unit: QuantityUnit | null;
  partCount: number;
  withAsbestos: number;
  undetermined: number;
  absent: number;
  total: number;
}

export function hasAsbestos({ judgement }: JudgedPart): boolean {
  return judgement === 'present' || judgement === 'deemedPresent';
}

export function isUndetermined({ judgement }: JudgedPart): boolean {
  return judgement === 'unsurveyed' || judgement === 'pendingAnalysis';
}

export function countJudgements(parts: JudgedPart[]): Record<Judgement, number> {
  const counts = Object.fromEntries(JUDGEMENTS.map((judgement) => [judgement, 0])) as Record<
    Judgement,
    number
  >;
  for (const { judgement } of parts) counts[judgement] += 1;
  return counts;
}

/** Returns one result per material category, in the order of the government form. */
export function listCategoryResults(
  parts: Pick<Part, 'judgement' | 'materialCategory'>[],
): CategoryResult[] {
  const partsByMaterial = groupBy(parts, (part) => getMaterialCode(part.materialCategory));
  return MATERIAL_CODES.map((material) => {
    const members = partsByMaterial.get(material) ?? [];
    const counts = countJudgements(members);
    const judgement = JUDGEMENT_PRECEDENCE.find((candidate) => counts[candidate] > 0) ?? null;
    return { material, judgement, partCount: members.length };
  });
}

function sumQuantities(parts: Part[]): number {
  const sum = parts.reduce((total, part) => total + (part.quantity ?? 0), 0);
  // Removes binary rounding error, as in 0.1 + 0.2.
  return Number(sum.toPrecision(12));
}

/** Totals the parts that have a quantity by material and unit, in the order of the government form. */
export function listQuantityTotals(parts: Part[]): QuantityTotal[] {
  const getRank = (part: Part) => MATERIAL_CODES.indexOf(getMaterialCode(part.materialCategory));
  const measuredParts = parts
    .filter((part) => part.quantity !== null)
    .sort((first, second) => getRank(first) - getRank(second));
  const groups = groupBy(measuredParts, (part) => `${part.quantityUnit} ${part.materialCategory}`);
  return [...groups.values()].map((members) => ({
    materialCategory: members[0].materialCategory,
    unit: members[0].quantityUnit,
    partCount: members.length,
    withAsbestos: sumQuantities(members.filter(hasAsbestos)),
    undetermined: sumQuantities(members.filter(isUndetermined)),
    absent: sumQuantities(members.filter((part) => part.judgement === 'absent')),
    total: sumQuantities(members),
  }));
}
