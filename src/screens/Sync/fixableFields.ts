import type { z } from 'zod';

import type { NotSentEntry } from '@/domain/changes';
import { optionalName, optionalNote, optionalNumber } from '@/domain/fieldSchemas';

import { listChoices, type Choice } from './fieldChoices';
import { DATE_FIELDS, getFieldLabel, type Wording } from './fieldText';

export type FixableField = { name: string; label: string } & (
  { input: 'choice'; choices: Choice[] } | { input: 'date' } | { input: 'text' | 'note' | 'number' }
);

const NUMBER_FIELDS = ['floorAreaM2', 'yearBuilt', 'sampleCount', 'quantity'];
const NOTE_FIELDS = ['notes', 'inaccessibleReason', 'text'];
/** Fields that are set by drawing, dragging or photographing, and so cannot be typed. */
const UNTYPED_FIELDS = [
  'x',
  'y',
  'points',
  'order',
  'partId',
  'drawingId',
  'boardText',
  'extra',
  'takenAt',
  'surveyedAt',
  'surveyedBy',
  'partNumber',
];

export const TEXT_SCHEMAS: Record<'text' | 'note' | 'number', z.ZodType<unknown, string>> = {
  text: optionalName,
  note: optionalNote,
  number: optionalNumber,
};

/** Lists the fields that the server refused and that the user can correct by hand. */
export function listFixableFields({ t, context }: Wording, entry: NotSentEntry): FixableField[] {
  return entry.invalidFields.flatMap((name): FixableField | [] => {
    const label = getFieldLabel(t, entry.entity, name);
    if (label === undefined || UNTYPED_FIELDS.includes(name)) return [];
    const choices = listChoices(t, context.database, name);
    if (choices) return { name, label, input: 'choice', choices };
    if (DATE_FIELDS.includes(name)) return { name, label, input: 'date' };
    if (NUMBER_FIELDS.includes(name)) return { name, label, input: 'number' };
    return { name, label, input: NOTE_FIELDS.includes(name) ? 'note' : 'text' };
  });
}
