/** Form schemas for signing in and managing accounts. Each message is an i18n key. */
import { z } from 'zod';

import { optionalName, requiredName } from './fieldSchemas';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;
const CODE_PATTERN = /^[0-9A-Z]{20}$/;

/** Accepts full-width characters, which a Japanese keyboard produces. */
const email = z
  .string()
  .transform((value) => value.normalize('NFKC').trim())
  .pipe(z.string().min(1, 'validation.required').max(MAX_EMAIL_LENGTH, 'auth.validation.email'))
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'auth.validation.email' }))
  // HTML allows a domain without a dot, which the server refuses.
  .refine((value) => /@.+\./.test(value), 'auth.validation.email');

const existingPassword = z
  .string()
  .min(1, 'validation.required')
  .max(MAX_PASSWORD_LENGTH, 'auth.validation.passwordTooLong');

const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'auth.validation.passwordTooShort')
  .max(MAX_PASSWORD_LENGTH, 'auth.validation.passwordTooLong');

/** Accepts the code in any letter case and grouping, or the whole link that ends in it. */
const oneTimeCode = z
  .string()
  .transform((value) => value.normalize('NFKC').replace(/^.*[#=]/s, ''))
  .transform((value) => value.replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().min(1, 'validation.required').regex(CODE_PATTERN, 'auth.validation.code'));

export const signInSchema = z.object({ email, password: existingPassword });

export const emailSchema = z.object({ email });

export const codeSchema = z.object({ code: oneTimeCode });

export const profileSchema = z.object({ displayName: requiredName, qualificationNo: optionalName });

export const newAccountSchema = profileSchema.extend({ password: newPassword });

export const passwordResetSchema = codeSchema.extend({ password: newPassword });

export const passwordChangeSchema = z.object({ currentPassword: existingPassword, newPassword });

export const partnerCompanySchema = z.object({ name: requiredName });
