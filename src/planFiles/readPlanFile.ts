import { parsePlanRow, type ImportedRow, type PlanCells, type RowProblem } from './parsePlanRow';
import {
  findColumnIndexes,
  MAX_HEADER_ROW_NUMBER,
  PLAN_COLUMNS,
  REQUIRED_COLUMNS,
  type PlanColumn,
} from './planColumns';
import { PlanFileError } from './PlanFileError';
import { readTables, type Table } from './readTables';

export interface ParsedPlan {
  rows: ImportedRow[];
  problems: RowProblem[];
}

interface Header {
  table: Table;
  rowIndex: number;
  columnIndexes: Map<PlanColumn, number[]>;
  missingColumns: PlanColumn[];
}

const DITTO_MARKS = new Set(['〃', '同上', '″']);
/** Full-width letters and digits, and half-width katakana. */
const OTHER_WIDTH_PATTERN = /[０-９Ａ-Ｚａ-ｚ\uFF61-\uFF9F]+/g;

function cleanCell(text = ''): string {
  return text
    .replace(OTHER_WIDTH_PATTERN, (match) => match.normalize('NFKC'))
    .replace(/[\0\u200B]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function pickBestHeader(headers: Header[]): Header | undefined {
  return [...headers].sort(
    (left, right) => left.missingColumns.length - right.missingColumns.length,
  )[0];
}

/** Finds the first row that names the most required columns. */
function findHeader(table: Table): Header | undefined {
  return pickBestHeader(
    table.rows.slice(0, MAX_HEADER_ROW_NUMBER).map((cells, rowIndex) => {
      const columnIndexes = findColumnIndexes(cells);
      return {
        table,
        rowIndex,
        columnIndexes,
        missingColumns: REQUIRED_COLUMNS.filter((column) => !columnIndexes.has(column)),
      };
    }),
  );
}

/** A column that is merged across cells repeats with equal text. Different text is ambiguous. */
function readCells(row: string[], { columnIndexes }: Header): PlanCells {
  const entries = PLAN_COLUMNS.map((column) => {
    const texts = new Set((columnIndexes.get(column) ?? []).map((index) => cleanCell(row[index])));
    if (texts.size > 1) throw new PlanFileError({ code: 'repeatedColumn', columns: [column] });
    return [column, [...texts][0] ?? ''];
  });
  return Object.fromEntries(entries) as PlanCells;
}

/** Fills ditto marks, and the blank floor and room that merged cells leave in a CSV file. */
function inheritCells(cells: PlanCells, previous: PlanCells | undefined): PlanCells {
  if (!previous) return cells;
  const inherited = { ...cells };
  for (const column of PLAN_COLUMNS) {
    if (DITTO_MARKS.has(cells[column])) inherited[column] = previous[column];
  }
  inherited.floor ||= previous.floor;
  if (inherited.floor === previous.floor) inherited.room ||= previous.room;
  return inherited;
}

function appendRows(plan: ParsedPlan, header: Header, sheetName: string | null): void {
  const { rows } = header.table;
  const headerCells = readCells(rows[header.rowIndex] ?? [], header);
  let previous: PlanCells | undefined;
  rows.forEach((row, rowIndex) => {
    if (rowIndex <= header.rowIndex) return;
    const cells = readCells(row, header);
    const isEmpty = PLAN_COLUMNS.every((column) => cells[column] === '');
    const isRepeatedHeader = REQUIRED_COLUMNS.every(
      (column) => cells[column] === headerCells[column],
    );
    if (isEmpty || isRepeatedHeader) return;

    previous = inheritCells(cells, previous);
    const position = { sheetName, rowNumber: rowIndex + 1 };
    const result = parsePlanRow(previous);
    if (Array.isArray(result))
      plan.problems.push(...result.map((problem) => ({ ...position, ...problem })));
    else plan.rows.push({ ...position, part: result });
  });
}

/** Reads the parts of every sheet that holds a plan. Rejects with a `PlanFileError`. */
export async function readPlanFile(fileName: string, bytes: Uint8Array): Promise<ParsedPlan> {
  const headers = (await readTables(fileName, bytes)).flatMap((table) => findHeader(table) ?? []);
  // A sheet that lacks one column is a plan with a mistake, and skipping it would lose its parts.
  const planHeaders = headers.filter((header) => header.missingColumns.length <= 1);
  const missingColumns =
    planHeaders.length === 0
      ? (pickBestHeader(headers)?.missingColumns ?? [...REQUIRED_COLUMNS])
      : planHeaders.flatMap((header) => header.missingColumns);
  if (missingColumns.length > 0)
    throw new PlanFileError({ code: 'missingColumns', columns: [...new Set(missingColumns)] });

  const plan: ParsedPlan = { rows: [], problems: [] };
  for (const header of planHeaders)
    appendRows(plan, header, planHeaders.length > 1 ? header.table.name : null);
  if (plan.rows.length + plan.problems.length === 0) throw new PlanFileError({ code: 'noRows' });
  return plan;
}
