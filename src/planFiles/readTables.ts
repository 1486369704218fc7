import Encoding from 'encoding-japanese';
import type { Cell } from 'exceljs';
import Papa from 'papaparse';

import { readWorkbook } from '@/reports/files/xlsx';

import { findColumnIndexes, MAX_HEADER_ROW_NUMBER } from './planColumns';
import { PlanFileError } from './PlanFileError';

export interface Table {
  name: string;
  /** Index 0 is row 1. A merged range repeats its text in each of its cells. */
  rows: string[][];
}

const DELIMITERS = [',', '\t', ';', '|'];

/** Returns the delimiter that yields the best header, if any. The parser's own guess fails on title lines. */
function findDelimiter(text: string): string | undefined {
  const columnCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    return Math.max(0, ...data.map((cells) => findColumnIndexes(cells).size));
  });
  const highestCount = Math.max(...columnCounts);
  return highestCount > 0 ? DELIMITERS[columnCounts.indexOf(highestCount)] : undefined;
}

function readCsv(bytes: Uint8Array): Table {
  const decodedText = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  // The parser assumes one kind of line break, and would join rows that end in another.
  const text = decodedText.replace(/\r\n?/g, '\n').trimEnd();
  const delimiter = findDelimiter(text);
  // The decoder takes any file with a NUL byte for UTF-16, so a wrong guess leaves no header.
  if (!delimiter && bytes.includes(0)) throw new PlanFileError({ code: 'unknownEncoding' });
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError)
    throw new PlanFileError({ code: 'unclosedQuote', rowNumber: (quoteError.row ?? 0) + 1 });
  return { name: '', rows: data };
}

function readCellText({ value, result, text }: Cell): string {
  if (value instanceof Date) return value.toISOString();
  const content: unknown = result ?? value;
  return content instanceof Object && 'error' in content ? String(content.error) : text;
}

async function readVisibleSheets(bytes: Uint8Array): Promise<Table[]> {
  const workbook = await readWorkbook(bytes).catch((cause: unknown) => {
    throw new PlanFileError({ code: 'unreadable' }, { cause });
  });
  return workbook.worksheets
    .filter((sheet) => sheet.state === 'visible')
    .map((sheet) => {
      const rows: string[][] = [];
      sheet.eachRow((row, rowNumber) => {
        rows[rowNumber - 1] = Array.from({ length: row.cellCount }, (_, index) =>
          readCellText(row.getCell(index + 1).master),
        );
      });
      return { name: sheet.name, rows: Array.from(rows, (row) => row ?? []) };
    });
}

export async function readTables(fileName: string, bytes: Uint8Array): Promise<Table[]> {
  return /\.xls[xm]?$/i.test(fileName) ? readVisibleSheets(bytes) : [readCsv(bytes)];
}
