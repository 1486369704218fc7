import Encoding from 'encoding-japanese';
import type { Cell } from 'exceljs';
import Papa from 'papaparse';

import { readWorkbook } from '@/reports/files/xlsx';

import { PlanFileError } from './PlanFileError';

export interface Table {
  name: string;
  /** Index 0 is row 1. A merged range repeats its text in each of its cells. */
  rows: string[][];
  /** True when the first ten lines of a CSV file showed no delimiter, and a comma was assumed. */
  isDelimiterAssumed?: boolean;
}

function readCsv(bytes: Uint8Array): Table {
  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  // The parser assumes one kind of line break, and would join rows that end in another.
  // Trailing empty lines would count against the right delimiter when it guesses one.
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n').trimEnd());
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError)
    throw new PlanFileError({ code: 'unclosedQuote', rowNumber: (quoteError.row ?? 0) + 1 });
  const isDelimiterAssumed = errors.some((error) => error.code === 'UndetectableDelimiter');
  return { name: '', rows: data, isDelimiterAssumed };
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
