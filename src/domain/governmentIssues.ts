/** What must be fixed before the government CSV is exported. */
import type { SurveyFacts } from '@/config/governmentTemplate';

import type { CalendarDate, Sample, WorkType } from './entities';
import type { PartOutline } from './findings';
import {
  FORM_ITEMS,
  isStartTooEarly,
  type FieldName,
  type FormItem,
  type GovernmentValues,
} from './governmentForm';
import { isDigits, isPhoneNumber, normalizeAmount, normalizeDigits } from './governmentNumbers';
import { isJudgedByAnalysis } from './labResults';
import { hasAsbestos } from './results';

export interface Issue {
  name: FieldName;
  /** The messages are the i18n keys `government.issue.<code>` and `government.error.<code>`. */
  code:
    'missing' | 'notDigits' | 'digitCount' | 'amount' | 'phone' | 'startInPast' | 'endBeforeStart';
  /** The required number of digits. */
  digitCount?: number;
  enteredCount?: number;
}

export function getSurveyFacts(
  workType: WorkType,
  parts: PartOutline[],
  samples: Sample[],
): SurveyFacts {
  return {
    workType,
    hasAnalysis: samples.length > 0 || parts.some(isJudgedByAnalysis),
    hasAsbestos: parts.some(hasAsbestos),
  };
}

function findFormatIssue({ name, format, digitCount }: FormItem, value: string): Issue | undefined {
  if (format === 'amount' && !isDigits(normalizeAmount(value))) return { name, code: 'amount' };
  if (format === 'phone' && !isPhoneNumber(value)) return { name, code: 'phone' };
  if (format !== 'digits') return undefined;
  const digits = normalizeDigits(value);
  if (!isDigits(digits)) return { name, code: 'notDigits', digitCount };
  if (digits.length === digitCount) return undefined;
  return { name, code: 'digitCount', digitCount, enteredCount: digits.length };
}

/** Lists at most one issue per field: wrong entries first, then missing ones, each in form order. */
export function listIssues(
  values: GovernmentValues,
  facts: SurveyFacts,
  earliestStart: CalendarDate | null,
): Issue[] {
  function findIssue(item: FormItem): Issue | undefined {
    const { name } = item;
    const value = values[name].trim();
    if (value === '') return item.isRequired(facts) ? { name, code: 'missing' } : undefined;
    if (name === 'workStart' && isStartTooEarly(value, earliestStart))
      return { name, code: 'startInPast' };
    if (name === 'workEnd' && value < values.workStart) return { name, code: 'endBeforeStart' };
    return findFormatIssue(item, value);
  }

  const issues = FORM_ITEMS.flatMap((item) => findIssue(item) ?? []);
  return [
    ...issues.filter(({ code }) => code !== 'missing'),
    ...issues.filter(({ code }) => code === 'missing'),
  ];
}
