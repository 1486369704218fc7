import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { NotSentEntry } from '@/domain/changes';

import { describeEnteredValues, getFieldLabel, type Wording } from './fieldText';
import { formatPartPosition, formatRecordTitle, joinLabels } from './recordLabels';

export function formatReason(t: TFunction, entry: NotSentEntry): string {
  const { entity, reason, errorCode, invalidFields } = entry;
  if (errorCode === 'client_in_use' || errorCode === 'limit_exceeded') {
    return t(`sync.notSent.reason.${errorCode}`);
  }
  const labels = invalidFields.flatMap((field) => getFieldLabel(t, entity, field) ?? []);
  if (reason !== 'invalid' || labels.length === 0) return t(`sync.notSent.reason.${reason}`);
  return t('sync.notSent.reason.invalidFields', { fields: labels.join(t('listSeparator')) });
}

/** Returns a header and one row for each value of `entries`. */
export function buildEntryRows(wording: Wording, entries: NotSentEntry[]): string[][] {
  const { t } = wording;
  const columns = ['project', 'record', 'action', 'time', 'field', 'value'] as const;
  const rows = entries.flatMap((entry) => {
    const { entity, subject } = entry;
    const recordCells = [
      subject.projectName ?? '',
      joinLabels([formatRecordTitle(t, entity, subject), formatPartPosition(t, subject)]),
      t(`sync.operation.${entry.op}`),
      format(parseISO(entry.editedAt), 'yyyy-MM-dd HH:mm'),
    ];
    const fields = describeEnteredValues(wording, entity, entry.payload);
    if (fields.length === 0) return [[...recordCells, '', '']];
    return fields.map(({ label, text }) => [...recordCells, label, text ?? '']);
  });
  return [columns.map((column) => t(`sync.notSent.column.${column}`)), ...rows];
}
