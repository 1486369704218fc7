/** The conditions by which the Survey tab and the list of open items select parts. */
import { isAwaitingSurvey, isSurveyed, type PartSummary } from './findings';
import { hasAsbestos } from './results';

export type PartPredicate = (part: PartSummary) => boolean;

const isUnplotted: PartPredicate = (part) => part.plotCount === 0;
const isInaccessible: PartPredicate = (part) => part.inaccessibleReason !== null;

export const SURVEY_FILTERS = {
  all: () => true,
  unsurveyed: (part) => !isSurveyed(part),
  unplotted: isUnplotted,
  pendingAnalysis: (part) => part.judgement === 'pendingAnalysis',
  asbestos: hasAsbestos,
  inaccessible: isInaccessible,
} satisfies Record<string, PartPredicate>;

export type SurveyFilter = keyof typeof SURVEY_FILTERS;

/** A part that could not be inspected needs only its position. */
export const OPEN_ITEMS = {
  unsurveyed: isAwaitingSurvey,
  unplotted: isUnplotted,
  noPhoto: (part) => part.photoCount === 0 && !isInaccessible(part),
  noSampleId: (part) =>
    (part.plannedAction === 'sample' || part.judgement === 'pendingAnalysis') &&
    part.sampleId === null &&
    !isInaccessible(part),
  visualOnly: (part) =>
    part.judgement === 'absent' && (part.evidence === 'visual' || part.evidence === null),
} satisfies Record<string, PartPredicate>;

export type OpenItem = keyof typeof OPEN_ITEMS;

export const OPEN_ITEM_KINDS = Object.keys(OPEN_ITEMS) as OpenItem[];

export function listOpenItems(part: PartSummary): OpenItem[] {
  return OPEN_ITEM_KINDS.filter((kind) => OPEN_ITEMS[kind](part));
}

export function hasOpenItem(part: PartSummary): boolean {
  return OPEN_ITEM_KINDS.some((kind) => OPEN_ITEMS[kind](part));
}
