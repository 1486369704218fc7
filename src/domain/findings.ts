/** Rules for what a surveyor records about a part. */
import { isMaterialCode, MATERIAL_LEVELS } from '@/config/catalogue';

import type { Instant, Judgement, Level, Part } from './entities';
import { hasAsbestos } from './results';
import { normalizeText } from './text';

export const FINDING_FIELDS = [
  'judgement',
  'level',
  'evidence',
  'materialName',
  'sampleId',
  'inaccessibleReason',
] as const;

export type Finding = Pick<Part, (typeof FINDING_FIELDS)[number]>;

export type SurveyStamp = Pick<Part, 'surveyedBy' | 'surveyedAt'>;

export const OUTLINE_FIELDS = [
  ...FINDING_FIELDS,
  'id',
  'partNumber',
  'order',
  'floor',
  'room',
  'location',
  'materialCategory',
  'plannedAction',
  'sampleCount',
] as const;

/** The fields of a part that lists need. They load in half the time of the whole record. */
export type PartOutline = Pick<Part, (typeof OUTLINE_FIELDS)[number]>;

/** What the survey lists show of a part. */
export interface PartSummary extends PartOutline {
  photoCount: number;
  plotCount: number;
}

/** The finding that a bulk action or a lab result would give `part`. */
export interface FindingChange {
  part: PartOutline;
  finding: Finding;
}

export function isSurveyed(part: Pick<Part, 'judgement'>): boolean {
  return part.judgement !== 'unsurveyed';
}

/** False for a part that could not be inspected, although that part can stay unsurveyed. */
export function isAwaitingSurvey(part: Finding): boolean {
  return !isSurveyed(part) && part.inaccessibleReason === null;
}

export function isLevelRequired(judgement: Judgement): boolean {
  return hasAsbestos({ judgement });
}

export function isLevelMissing(finding: Pick<Finding, 'judgement' | 'level'>): boolean {
  return isLevelRequired(finding.judgement) && finding.level === null;
}

export function isAllowedWithoutInspection(judgement: Judgement): boolean {
  return judgement === 'unsurveyed' || judgement === 'deemedPresent';
}

/** Free text suggests no level, because it can name a material of any level. */
export function getSuggestedLevel(materialCategory: string): Level | null {
  return isMaterialCode(materialCategory) ? MATERIAL_LEVELS[materialCategory] : null;
}

export function isSameMaterial(firstCategory: string, secondCategory: string): boolean {
  return (
    firstCategory === secondCategory ||
    normalizeText(firstCategory) === normalizeText(secondCategory)
  );
}

export function getFinding(part: Finding): Finding {
  const { judgement, level, evidence, materialName, sampleId, inaccessibleReason } = part;
  return { judgement, level, evidence, materialName, sampleId, inaccessibleReason };
}

export function isEqualFinding(first: Finding, second: Finding): boolean {
  return FINDING_FIELDS.every((field) => first[field] === second[field]);
}

/** Credits whoever made the judgement. An edit of any other field keeps the existing stamp. */
export function getSurveyStamp(
  part: Finding & SurveyStamp,
  finding: Finding,
  userId: string,
  now: Instant,
): SurveyStamp {
  if (isAwaitingSurvey(finding)) return { surveyedBy: null, surveyedAt: null };
  const isSameJudgement = part.judgement === finding.judgement && !isAwaitingSurvey(part);
  return isSameJudgement
    ? { surveyedBy: part.surveyedBy, surveyedAt: part.surveyedAt }
    : { surveyedBy: userId, surveyedAt: now };
}

/** Searches `parts` from the one after `currentPartId`, and wraps around to the start. */
export function findNextUnsurveyedPart(
  parts: PartOutline[],
  currentPartId?: string,
): PartOutline | undefined {
  const currentIndex = parts.findIndex((part) => part.id === currentPartId);
  const candidates = [...parts.slice(currentIndex + 1), ...parts.slice(0, currentIndex + 1)];
  return candidates.find((part) => part.id !== currentPartId && isAwaitingSurvey(part));
}
