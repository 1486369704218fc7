import { z } from 'zod';

import { EVIDENCE_TYPES, JUDGEMENTS, LEVELS, QUANTITY_UNITS, type Part } from './entities';
import { optionalName, optionalNote, optionalNumber } from './fieldSchemas';
import { isAllowedWithoutInspection, isLevelMissing, isLevelRequired } from './findings';
import { optionalSampleId } from './samples';

const MAX_QUANTITY = 1_000_000;

export const partSurveySchema = z
  .object({
    judgement: z.enum(JUDGEMENTS),
    level: z.literal(LEVELS).nullable(),
    evidence: z.enum(EVIDENCE_TYPES).nullable(),
    materialName: optionalName,
    sampleId: optionalSampleId,
    notes: optionalNote,
    isInaccessible: z.boolean(),
    inaccessibleReason: optionalNote,
    quantity: optionalNumber.refine(
      (quantity) => quantity === null || quantity <= MAX_QUANTITY,
      'survey.validation.quantityTooLarge',
    ),
    quantityUnit: z.enum(QUANTITY_UNITS),
  })
  .refine((values) => !isLevelMissing(values), {
    path: ['level'],
    message: 'survey.validation.levelRequired',
  })
  .refine((values) => !values.isInaccessible || values.inaccessibleReason !== null, {
    path: ['inaccessibleReason'],
    message: 'survey.validation.reasonRequired',
  })
  .refine((values) => !values.isInaccessible || isAllowedWithoutInspection(values.judgement), {
    path: ['judgement'],
    message: 'survey.validation.inspectionRequired',
  })
  .transform(({ isInaccessible, ...values }) => ({
    ...values,
    level: isLevelRequired(values.judgement) ? values.level : null,
    inaccessibleReason: isInaccessible ? values.inaccessibleReason : null,
    quantityUnit: values.quantity === null ? null : values.quantityUnit,
  }));

export type PartSurveyValues = z.input<typeof partSurveySchema>;
export type PartSurvey = z.output<typeof partSurveySchema>;

export function getPartSurveyValues(part: Part): PartSurveyValues {
  return {
    judgement: part.judgement,
    level: part.level,
    evidence: part.evidence,
    materialName: part.materialName ?? '',
    sampleId: part.sampleId ?? '',
    notes: part.notes ?? '',
    isInaccessible: part.inaccessibleReason !== null,
    inaccessibleReason: part.inaccessibleReason ?? '',
    quantity: part.quantity?.toString() ?? '',
    quantityUnit: part.quantityUnit ?? 'm2',
  };
}
