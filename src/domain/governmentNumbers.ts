/** Parsing of the numbers on the government form, as people type them on Japanese keyboards. */

export const CORPORATE_NUMBER_LENGTH = 13;

/** Includes the long vowel mark, which a Japanese keyboard produces for the hyphen key. */
const HYPHEN_PATTERN = /[-\u2010-\u2015\u2212\u30FC]/g;

export function normalizePhone(text: string): string {
  return text.normalize('NFKC').replace(HYPHEN_PATTERN, '-').trim();
}

/** Folds full-width digits and removes spaces and hyphens. Other characters remain. */
export function normalizeDigits(text: string): string {
  return normalizePhone(text).replace(/[\s-]/g, '');
}

/** Removes separators and the currency sign. A minus sign remains, so that it is refused. */
export function normalizeAmount(text: string): string {
  return text.normalize('NFKC').replace(/[\s,¥円]/g, '');
}

export function isDigits(text: string): boolean {
  return /^\d+$/.test(text);
}

export function isPhoneNumber(text: string): boolean {
  return /^0\d{9,10}$/.test(normalizeDigits(text).replace(/[()]/g, ''));
}

/** True for 13 digits whose first is not the check digit of the other twelve. */
export function hasWrongCheckDigit(corporateNumber: string): boolean {
  const digits = normalizeDigits(corporateNumber);
  if (!isDigits(digits) || digits.length !== CORPORATE_NUMBER_LENGTH) return false;
  const sum = [...digits.slice(1)]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 2), 0);
  return Number(digits[0]) !== 9 - (sum % 9);
}
