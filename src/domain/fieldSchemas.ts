/** Building blocks of form schemas. Inputs are text as typed; each message is an i18n key. */
import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

// PostgreSQL cannot store NUL, which can arrive with pasted text.
const text = z.string().transform((value) => value.replaceAll('\0', '').trim());

export const nameText = text.pipe(z.string().max(MAX_NAME_LENGTH, 'validation.nameTooLong'));

export const requiredName = nameText.pipe(z.string().min(1, 'validation.required'));

export const optionalName = nameText.transform((value) => value || null);

export const optionalNote = text
  .pipe(z.string().max(MAX_NOTE_LENGTH, 'validation.noteTooLong'))
  .transform((value) => value || null);

const DECIMAL_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/;

/** A non-negative number, or null when empty. Accepts full-width digits and thousands separators. */
export const optionalNumber = z
  .string()
  .transform((value) => value.normalize('NFKC').trim())
  .refine((value) => value === '' || DECIMAL_PATTERN.test(value), 'validation.number')
  .transform((value) => (value === '' ? null : Number(value.replaceAll(',', ''))));

export const requiredNumber = optionalNumber.pipe(z.number('validation.required'));

export const optionalDate = z.iso.date().nullable();

export const requiredDate = optionalDate.pipe(z.string('validation.dateRequired'));
