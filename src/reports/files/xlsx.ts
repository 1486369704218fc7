/** The app's only entry to exceljs. Other modules import just its types. */
import type { Buffer as ExcelBuffer, Workbook } from 'exceljs';
// The default browser bundle replaces the global Promise.
import { Workbook as BareWorkbook } from 'exceljs/dist/exceljs.bare.min.js';

export const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const MAX_SHEET_NAME_LENGTH = 31;
/** Control characters other than tab and line feed, unpaired surrogates and noncharacters. */
const INVALID_XML_PATTERN = /[\0-\x08\v-\x1F\x7F\uD800-\uDFFF\uFFFE\uFFFF]/gu;
/** Readers decode `_x000A_` as a character, unless its underscore is itself escaped. */
const ESCAPE_START_PATTERN = /_(?=x[\dA-Fa-f]{4}_)/g;

export function createWorkbook(): Workbook {
  return new BareWorkbook();
}

/** Rejects when `bytes` is not an .xlsx file. */
export function readWorkbook(bytes: Uint8Array): Promise<Workbook> {
  return createWorkbook().xlsx.load(bytes as unknown as ExcelBuffer);
}

export async function writeWorkbook(workbook: Workbook): Promise<Uint8Array> {
  // Most of a report is JPEG data, which deflating slows sixfold and reduces by 2%.
  const output = await workbook.xlsx.writeBuffer({ zip: { compression: 'STORE' } });
  // Expo's native modules identify a typed array by its constructor name and reject a subclass.
  const { buffer, byteOffset, byteLength } = output as unknown as Uint8Array;
  return new Uint8Array(buffer, byteOffset, byteLength);
}

/** Stores a JPEG in `workbook` and returns its image id. */
export function addJpeg(workbook: Workbook, bytes: Uint8Array): number {
  return workbook.addImage({ buffer: bytes as unknown as ExcelBuffer, extension: 'jpeg' });
}

/** Returns `text` as a valid string cell value. A string cell is never evaluated as a formula. */
export function toCellText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(INVALID_XML_PATTERN, '')
    .replace(ESCAPE_START_PATTERN, '_x005F_');
}

/** Returns the name closest to `title` that Excel accepts and `workbook` does not have yet. */
export function createSheetName(workbook: Workbook, title: string): string {
  const reservedNames = new Set([
    '',
    'history',
    ...workbook.worksheets.map(({ name }) => name.toLowerCase()),
  ]);
  // exceljs does not escape an apostrophe in the range of the repeated rows.
  const baseName = title.replace(/[\\/?*:[\]'\s]+/g, ' ').replace(ESCAPE_START_PATTERN, ' ');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
    const stem = baseName
      .slice(0, MAX_SHEET_NAME_LENGTH - suffix.length)
      .replace(INVALID_XML_PATTERN, '')
      .trim();
    const name = `${stem}${suffix}`.trim();
    if (!reservedNames.has(name.toLowerCase())) return name;
  }
}
