import { unparse } from 'papaparse';

export const CSV_MIME = 'text/csv';

const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses multi-line text and the full-width signs that Japanese Excel evaluates. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const CONTROL_PATTERN = /[\0-\x08\v\f\x0E-\x1F\x7F]/g;

export type CsvValue = string | number | null;

/** Writes UTF-8 with a BOM and CRLF. Text that would run as a formula gets a leading apostrophe. */
export function writeCsv(rows: CsvValue[][]): Uint8Array {
  const printableRows = rows.map((row) =>
    row.map((value) => (typeof value === 'string' ? value.replace(CONTROL_PATTERN, '') : value)),
  );
  const text = unparse(printableRows, { escapeFormulae: FORMULA_PATTERN, newline: '\r\n' });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
