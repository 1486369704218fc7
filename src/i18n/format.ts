import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, Instant } from '@/domain/entities';

import { getTranslator, type Language } from './i18n';

const DATE_PATTERNS: Record<Language, string> = { en: 'd MMM yyyy', ja: 'yyyy年M月d日' };

const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';
/** A line may break on either side of a kana or a kanji, even without a space. */
const JAPANESE_BOUNDARY = /(\S(?=[\u3040-\u9FFF])|[\u3040-\u9FFF](?=\S))/g;

/** Makes a short value wrap as a whole. The result is for display, and not for files. */
export function preventLineBreaks(value: string): string {
  return value.replace(JAPANESE_BOUNDARY, `$1${WORD_JOINER}`).replace(/ /g, NO_BREAK_SPACE);
}

/** Formats a calendar date unshifted, and an instant as its day in the device's time zone. */
export function formatDate(language: Language, value: CalendarDate | Instant): string {
  return format(parseISO(value), DATE_PATTERNS[language]);
}

/** Returns text such as `Today 09:42` or `11 Jan 2027 17:05`. */
export function formatDateTime(language: Language, instant: Instant, now: Date): string {
  const date = parseISO(instant);
  const time = format(date, 'HH:mm');
  const elapsedDays = differenceInCalendarDays(now, date);
  if (elapsedDays === 0) return getTranslator(language)('date.today', { time });
  if (elapsedDays === 1) return getTranslator(language)('date.yesterday', { time });
  return `${formatDate(language, instant)} ${time}`;
}

/** `formatDateTime` for a narrow column. It wraps only between a full date and its time. */
export function formatNarrowDateTime(language: Language, instant: Instant, now: Date): string {
  const text = formatDateTime(language, instant, now);
  const date = formatDate(language, instant);
  return text.startsWith(date) ? text.replace(date, preventLineBreaks) : preventLineBreaks(text);
}

export function formatNumber(language: Language, value: number): string {
  return value.toLocaleString(language, { maximumFractionDigits: 3 });
}

export function formatByteSize(language: Language, byteCount: number): string {
  const units = ['KB', 'MB', 'GB'];
  let value = byteCount / 1024;
  let unitIndex = 0;
  for (; value >= 1024 && unitIndex < units.length - 1; unitIndex += 1) value /= 1024;
  return `${value.toLocaleString(language, { maximumFractionDigits: 1 })} ${units[unitIndex]}`;
}
