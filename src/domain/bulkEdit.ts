/** Rules for giving several parts one finding. */
import {
  FINDING_FIELDS,
  getSuggestedLevel,
  isAllowedWithoutInspection,
  isEqualFinding,
  isLevelRequired,
  isSurveyed,
  type Finding,
  type FindingChange,
  type PartOutline,
} from './findings';

/** A null field keeps each part's own value. */
export type FindingPatch = {
  [Field in Exclude<keyof Finding, 'inaccessibleReason'>]: Finding[Field] | null;
};

export const EMPTY_PATCH: FindingPatch = {
  judgement: null,
  level: null,
  evidence: null,
  materialName: null,
  sampleId: null,
};

export function applyPatch(part: PartOutline, patch: FindingPatch): Finding {
  const judgement = patch.judgement ?? part.judgement;
  const isEvidenceObsolete = isSurveyed(part) && judgement !== part.judgement;
  return {
    judgement,
    level: isLevelRequired(judgement)
      ? (patch.level ?? part.level ?? getSuggestedLevel(part.materialCategory))
      : null,
    evidence: patch.evidence ?? (isEvidenceObsolete ? null : part.evidence),
    materialName: patch.materialName ?? part.materialName,
    sampleId: patch.sampleId ?? part.sampleId,
    inaccessibleReason: isAllowedWithoutInspection(judgement) ? part.inaccessibleReason : null,
  };
}

export function isEffectiveChange({ part, finding }: FindingChange): boolean {
  return !isEqualFinding(part, finding);
}

/** Omits the parts that `patch` would leave as they are. */
export function planBulkEdit(parts: PartOutline[], patch: FindingPatch): FindingChange[] {
  return parts
    .map((part) => ({ part, finding: applyPatch(part, patch) }))
    .filter(isEffectiveChange);
}

/** True when the change overwrites a recorded value, and false when it only fills empty fields. */
export function isReplacement({ part, finding }: FindingChange): boolean {
  return FINDING_FIELDS.some((field) => {
    const isRecorded = field === 'judgement' ? isSurveyed(part) : part[field] !== null;
    return isRecorded && part[field] !== finding[field];
  });
}

/**
 * True when `part` can take the finding of `source` without contradicting anything recorded. The
 * category `other` covers unrelated materials, so it also requires the same location.
 */
export function isSafeTarget(
  part: PartOutline,
  source: Finding & Pick<PartOutline, 'location'>,
): boolean {
  if (part.materialCategory === 'other' && part.location !== source.location) return false;
  const isInspectable = part.inaccessibleReason === null;
  return isInspectable && !isReplacement({ part, finding: applyPatch(part, source) });
}
