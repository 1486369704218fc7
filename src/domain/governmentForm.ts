/** The government form's fields, their initial values, and what may be saved. */
import { z } from 'zod';

import {
  EXTRA_ITEMS,
  type ExtraItem,
  type ExtraKey,
  type FormSection,
  type ItemFormat,
  type PrefillSource,
} from '@/config/governmentTemplate';

import {
  WORK_TYPES,
  type CalendarDate,
  type EditableFields,
  type GovReport,
  type User,
  type WorkType,
} from './entities';
import { nameText, optionalNote } from './fieldSchemas';
import {
  CORPORATE_NUMBER_LENGTH,
  normalizeAmount,
  normalizeDigits,
  normalizePhone,
} from './governmentNumbers';

const isRequired = (): boolean => true;

/** The fields that `GovReport` has columns for, except `workType`. */
const RECORD_ITEMS = {
  workStart: { section: 'works', format: 'date', isRequired },
  workEnd: { section: 'works', format: 'date', isRequired },
  permitNo: { section: 'works', format: 'name', isRequired: () => false },
  contractorName: { section: 'contractor', format: 'name', isRequired },
  contractorCorpNo: {
    section: 'contractor',
    format: 'digits',
    digitCount: CORPORATE_NUMBER_LENGTH,
    isRequired,
  },
  surveyorName: { section: 'survey', format: 'name', isRequired },
  surveyorQualNo: { section: 'survey', format: 'name', isRequired },
} as const satisfies Record<string, ExtraItem>;

export const FORM_SECTIONS: FormSection[] = ['works', 'contractor', 'orderer', 'survey'];

export type FieldName = keyof typeof RECORD_ITEMS | ExtraKey;

export type FormItem = ExtraItem & { name: FieldName };

/** Every field is text as typed. A date is `YYYY-MM-DD`, or empty. */
export type GovernmentValues = Record<FieldName, string> & { workType: WorkType };

/** In the order of the form. */
export const FORM_ITEMS: FormItem[] = FORM_SECTIONS.flatMap((section) =>
  Object.entries<ExtraItem>({ ...RECORD_ITEMS, ...EXTRA_ITEMS })
    .filter(([, item]) => item.section === section)
    .map(([name, item]) => ({ ...item, name: name as FieldName })),
);

const EXTRA_FORM_ITEMS = FORM_ITEMS.filter(({ name }) => name in EXTRA_ITEMS);

const FORMAT_SCHEMAS: Record<ItemFormat, z.ZodType<string, string>> = {
  name: nameText,
  note: optionalNote.transform((value) => value ?? ''),
  date: z.union([z.iso.date(), z.literal('')], 'validation.dateRequired'),
  amount: z.string().transform(normalizeAmount).pipe(nameText),
  phone: z.string().transform(normalizePhone).pipe(nameText),
  digits: z.string().transform(normalizeDigits).pipe(nameText),
};

function mapItems<Value>(
  items: FormItem[],
  getValue: (item: FormItem) => Value,
): Record<FieldName, Value> {
  return Object.fromEntries(items.map((item) => [item.name, getValue(item)])) as Record<
    FieldName,
    Value
  >;
}

/** `earliestStart` is null once the form exists, because its start date may since have passed. */
export function isStartTooEarly(workStart: string, earliestStart: CalendarDate | null): boolean {
  return earliestStart !== null && workStart !== '' && workStart < earliestStart;
}

/** Normalizes the values. It accepts an incomplete form, which `listIssues` keeps from export. */
export function createGovernmentSchema(
  earliestStart: CalendarDate | null,
): z.ZodType<GovernmentValues, GovernmentValues> {
  return z
    .object({
      ...mapItems(FORM_ITEMS, ({ format }) => FORMAT_SCHEMAS[format]),
      workType: z.enum(WORK_TYPES),
    })
    .refine(({ workStart }) => !isStartTooEarly(workStart, earliestStart), {
      path: ['workStart'],
      message: 'government.error.startInPast',
    });
}

/** Fills what `record` lacks from the project, its client and its samples, and a new form from `user`. */
export function getGovernmentValues(
  record: GovReport | undefined,
  source: PrefillSource,
  user: User,
): GovernmentValues {
  return {
    ...mapItems(
      EXTRA_FORM_ITEMS,
      ({ name, prefill }) => record?.extra[name] ?? prefill?.(source) ?? '',
    ),
    workType: record?.workType ?? 'demolition',
    workStart: record?.workStart ?? '',
    workEnd: record?.workEnd ?? '',
    permitNo: record?.permitNo ?? '',
    contractorName: record?.contractorName ?? '',
    contractorCorpNo: record?.contractorCorpNo ?? '',
    surveyorName: record?.surveyorName ?? user.displayName,
    surveyorQualNo: record?.surveyorQualNo ?? user.qualificationNo ?? '',
  };
}

/** Keeps the entries of `storedExtra` that another version of the template wrote. */
export function toGovReportFields(
  projectId: string,
  values: GovernmentValues,
  storedExtra: GovReport['extra'] = {},
): EditableFields<'govReport'> {
  const extra = { ...storedExtra, ...mapItems(EXTRA_FORM_ITEMS, ({ name }) => values[name]) };
  return {
    projectId,
    workType: values.workType,
    workStart: values.workStart || null,
    workEnd: values.workEnd || null,
    permitNo: values.permitNo || null,
    contractorName: values.contractorName,
    contractorCorpNo: values.contractorCorpNo,
    surveyorName: values.surveyorName,
    surveyorQualNo: values.surveyorQualNo,
    // An empty item is omitted, so that it is prefilled once the project knows it.
    extra: Object.fromEntries(Object.entries(extra).filter(([, value]) => value !== '')),
  };
}
