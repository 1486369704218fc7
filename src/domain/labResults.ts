/** Rules for entering, correcting and removing the result of a sample. */
import { z } from 'zod';

import { applyPatch, EMPTY_PATCH, isEffectiveChange } from './bulkEdit';
import { toCalendarDate } from './calendarDate';
import {
  ASBESTOS_TYPES,
  LEVELS,
  SAMPLE_RESULTS,
  type Judgement,
  type Sample,
  type SampleResult,
} from './entities';
import { optionalDate, optionalName } from './fieldSchemas';
import { isLevelMissing, type FindingChange, type PartOutline } from './findings';
import type { SampleGroup } from './samples';

export const JUDGEMENT_BY_RESULT: Record<SampleResult, Judgement> = {
  detected: 'present',
  notDetected: 'absent',
};

const levelChoiceSchema = z.object({ materialCategory: z.string(), level: z.literal(LEVELS) });

export type LevelChoice = z.infer<typeof levelChoiceSchema>;

type PartGroup = SampleGroup<PartOutline>;

export function isJudgedByAnalysis({
  judgement,
  evidence,
}: Pick<PartOutline, 'judgement' | 'evidence'>): boolean {
  return evidence === 'analysis' && (judgement === 'present' || judgement === 'absent');
}

/** Lists the pending parts and, once the sample has a result, the parts judged by analysis. */
function listDependentParts({ parts, sample }: PartGroup): PartOutline[] {
  return parts.filter(
    (part) => part.judgement === 'pendingAnalysis' || (sample && isJudgedByAnalysis(part)),
  );
}

/** Returns the finding of every dependent part under `result`, unchanged findings included. */
export function resolveFindings(
  group: PartGroup,
  result: SampleResult,
  levelChoices: LevelChoice[],
): FindingChange[] {
  return listDependentParts(group).map((part) => {
    const choice = levelChoices.find((entry) => entry.materialCategory === part.materialCategory);
    const finding = applyPatch(part, {
      ...EMPTY_PATCH,
      judgement: JUDGEMENT_BY_RESULT[result],
      evidence: 'analysis',
      level: choice?.level ?? null,
    });
    return { part, finding };
  });
}

export function planLabResult(
  group: PartGroup,
  result: SampleResult,
  levelChoices: LevelChoice[],
): FindingChange[] {
  return resolveFindings(group, result, levelChoices).filter(isEffectiveChange);
}

/** Counts the parts that disagree with the stored result, such as those linked after its entry. */
export function countOutdatedParts(group: PartGroup): number {
  return group.sample ? planLabResult(group, group.sample.result, []).length : 0;
}

/** Sets the parts that were judged by analysis back to pending. */
export function planResultRemoval(group: PartGroup): FindingChange[] {
  return listDependentParts(group)
    .map((part) => ({
      part,
      finding: applyPatch(part, { ...EMPTY_PATCH, judgement: 'pendingAnalysis' }),
    }))
    .filter(isEffectiveChange);
}

export function createLabResultSchema(group: PartGroup) {
  return z
    .object({
      result: z
        .enum(SAMPLE_RESULTS)
        .nullable()
        .pipe(z.enum(SAMPLE_RESULTS, 'validation.choiceRequired')),
      asbestosTypes: z.array(z.enum(ASBESTOS_TYPES)),
      levelChoices: z.array(levelChoiceSchema),
      method: optionalName,
      labName: optionalName,
      analysedOn: optionalDate,
    })
    .refine(({ result, asbestosTypes }) => result !== 'detected' || asbestosTypes.length > 0, {
      path: ['asbestosTypes'],
      message: 'samples.validation.typeRequired',
    })
    .refine(
      ({ result, levelChoices }) =>
        !planLabResult(group, result, levelChoices).some(({ finding }) => isLevelMissing(finding)),
      { path: ['levelChoices'], message: 'survey.validation.levelRequired' },
    )
    .transform((values) => ({
      ...values,
      asbestosTypes: ASBESTOS_TYPES.filter(
        (type) => values.result === 'detected' && values.asbestosTypes.includes(type),
      ),
    }));
}

export type LabResultValues = z.input<ReturnType<typeof createLabResultSchema>>;
export type LabResult = z.output<ReturnType<typeof createLabResultSchema>>;

export function getLabResultValues(sample: Sample): LabResultValues {
  return {
    result: sample.result,
    asbestosTypes: sample.asbestosTypes,
    levelChoices: [],
    method: sample.method ?? '',
    labName: sample.labName ?? '',
    analysedOn: sample.analysedOn,
  };
}

/**
 * Takes the laboratory and method from the newest of `samples`. Results that are entered on one day
 * usually come from one report, so they share its date too.
 */
export function getNewLabResultValues(samples: Sample[], now: Date): LabResultValues {
  const [newest] = [...samples].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const today = toCalendarDate(now);
  const isSameBatch = newest && toCalendarDate(new Date(newest.createdAt)) === today;
  return {
    result: null,
    asbestosTypes: [],
    levelChoices: [],
    method: newest?.method ?? '',
    labName: newest?.labName ?? '',
    analysedOn: isSameBatch ? newest.analysedOn : today,
  };
}
