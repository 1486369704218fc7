/** Words any field of any record for the surveyor. */
import type { TFunction } from 'i18next';

import type { FieldValues } from '@/domain/changes';
import type { BoardText, EntityName, Point } from '@/domain/entities';
import { en } from '@/i18n/en';
import { formatDate, formatDateTime, formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/i18n';
import { formatLocation, formatMaterial, formatPartTitle } from '@/i18n/partLabels';
import type { RepositoryContext } from '@/repositories/context';
import { getUser } from '@/repositories/directory';
import { listPartOutlines } from '@/repositories/parts';
import { getRecord } from '@/repositories/records';

import { listChoices } from './fieldChoices';

export interface Wording {
  t: TFunction;
  language: Language;
  context: RepositoryContext;
}

export interface FieldText {
  /** The field's name, followed by the item's key for an item of the government form. */
  key: string;
  label: string;
  /** Null for an empty field. */
  text: string | null;
}

export const DATE_FIELDS = [
  'constructionStart',
  'surveyFrom',
  'surveyTo',
  'workStart',
  'workEnd',
  'analysedOn',
];

const PLACEMENT_FIELDS = ['partId', 'drawingId', 'order', 'partNumber'];

function hasKey<Labels extends object>(labels: Labels, key: string): key is keyof Labels & string {
  return key in labels;
}

/** Returns undefined for a field that means nothing to the user, such as a file key. */
export function getFieldLabel(t: TFunction, entity: EntityName, field: string): string | undefined {
  if (entity === 'part' && hasKey(en.partField, field)) return t(`partField.${field}`);
  if (entity === 'project' && hasKey(en.projectField, field)) return t(`projectField.${field}`);
  if (entity === 'client' && hasKey(en.clientField, field)) return t(`clientField.${field}`);
  if (entity === 'govReport' && hasKey(en.government.field, field))
    return t(`government.field.${field}`);
  if (entity === 'reportFile' && field === 'kind') return undefined;
  return hasKey(en.sync.field, field) ? t(`sync.field.${field}`) : undefined;
}

export function formatTime({ language, context }: Wording, instant: string): string {
  return formatDateTime(language, instant, context.clock.now());
}

function toPercent(fraction: number): number {
  return Math.round(fraction * 1000) / 10;
}

function formatOutline(t: TFunction, points: Point[]): string {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return t('sync.value.outline', {
    left: toPercent(left),
    top: toPercent(top),
    width: toPercent(Math.max(...xs) - left),
    height: toPercent(Math.max(...ys) - top),
  });
}

/** Returns the 1-based position that the sort key of `part` has among the project's other parts. */
function formatPlanPosition({ context }: Wording, part: FieldValues): string | undefined {
  if (typeof part.projectId !== 'string') return undefined;
  const earlierParts = listPartOutlines(context.database, part.projectId).filter(
    ({ id, order }) => id !== part.id && order < Number(part.order),
  );
  return String(earlierParts.length + 1);
}

/** Returns undefined when the value names a record that is not on the device. */
function formatValue(wording: Wording, field: string, values: FieldValues): string | undefined {
  const { t, language } = wording;
  const { database } = wording.context;
  const value = values[field];
  const text = String(value);
  const choices = listChoices(t, database, field);
  if (choices) {
    const unknownLabel = t(field === 'stroke' ? 'sync.value.otherColor' : 'sync.value.unknown');
    return [value]
      .flat()
      .map((item) => choices.find((choice) => choice.value === item)?.label ?? unknownLabel)
      .join(t('listSeparator'));
  }
  if (DATE_FIELDS.includes(field)) return formatDate(language, text);

  switch (field) {
    case 'surveyedAt':
    case 'takenAt':
      return formatTime(wording, text);
    case 'location':
      return formatLocation(t, text);
    case 'materialCategory':
      return formatMaterial(t, text);
    case 'surveyedBy':
      return getUser(database, text)?.displayName;
    case 'drawingId':
      return getRecord(database, 'drawing', text)?.name;
    case 'partId': {
      const part = getRecord(database, 'part', text);
      return part && formatPartTitle(t, part);
    }
    case 'order':
      return formatPlanPosition(wording, values);
    case 'x':
    case 'y':
      return `${toPercent(Number(value))}%`;
    case 'points':
      return formatOutline(t, value as Point[]);
    case 'boardText':
      return Object.values(value as BoardText)
        .filter(Boolean)
        .join('\n');
    case 'floorAreaM2':
    case 'quantity':
      return formatNumber(language, Number(value));
    default:
      return text;
  }
}

function describeExtraItems(t: TFunction, extra: Record<string, string>): FieldText[] {
  return Object.entries(extra).map(([itemKey, text]) => ({
    key: `extra.${itemKey}`,
    label: getFieldLabel(t, 'govReport', itemKey) ?? t('sync.field.extra'),
    text: text || null,
  }));
}

/** Words `fields` of `values`, and skips those that mean nothing to the user. */
export function describeFields(
  wording: Wording,
  entity: EntityName,
  values: FieldValues,
  fields: string[],
): FieldText[] {
  return fields.flatMap((field): FieldText[] => {
    const label = getFieldLabel(wording.t, entity, field);
    if (label === undefined) return [];
    if (field === 'extra')
      return describeExtraItems(wording.t, values.extra as Record<string, string>);
    if (values[field] === null) return [{ key: field, label, text: null }];
    const text = formatValue(wording, field, values) ?? wording.t('sync.value.unknown');
    return [{ key: field, label, text: text || null }];
  });
}

/** Words the filled fields of `values`, without those that only place the record. */
export function describeEnteredValues(
  wording: Wording,
  entity: EntityName,
  values: FieldValues,
): FieldText[] {
  const fields = Object.keys(values).filter((field) => !PLACEMENT_FIELDS.includes(field));
  return describeFields(wording, entity, values, fields).filter(({ text }) => text !== null);
}

export interface FieldDifference {
  key: string;
  label: string;
  mine: string | null;
  server: string | null;
}

/** Pairs the wordings of two versions of a record, where they read differently. */
export function listDifferences(mine: FieldText[], server: FieldText[]): FieldDifference[] {
  const labels = new Map([...mine, ...server].map(({ key, label }) => [key, label]));
  const findText = (texts: FieldText[], key: string): string | null =>
    texts.find((text) => text.key === key)?.text ?? null;
  return [...labels]
    .map(([key, label]) => ({
      key,
      label,
      mine: findText(mine, key),
      server: findText(server, key),
    }))
    .filter((difference) => difference.mine !== difference.server);
}
