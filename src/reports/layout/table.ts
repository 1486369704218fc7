import { CELL_STYLES, type CellStyle } from './cellStyles';
import type { Cell, SheetWriter } from './SheetWriter';

const HEADER_HEIGHT = 21;

export interface Column<Row> {
  header: string;
  width: number;
  getValue(row: Row): Cell['value'];
  style?: CellStyle | ((row: Row) => CellStyle);
}

export function listWidths<Row>(columns: Column<Row>[]): number[] {
  return columns.map(({ width }) => width);
}

export function createCells<Row>(columns: Column<Row>[], row: Row): Cell[] {
  return columns.map(({ getValue, style = CELL_STYLES.text }) => ({
    value: getValue(row),
    style: typeof style === 'function' ? style(row) : style,
  }));
}

export function addHeaderRow<Row>(writer: SheetWriter, columns: Column<Row>[]): void {
  const cells = columns.map(({ header }) => ({ value: header, style: CELL_STYLES.header }));
  writer.addRow(cells, HEADER_HEIGHT);
}

interface TableOptions {
  emptyText: string;
  minRowHeight?: number;
}

/** Adds a table whose header row repeats on each printed page. */
export function addTable<Row>(
  writer: SheetWriter,
  columns: Column<Row>[],
  rows: Row[],
  { emptyText, minRowHeight }: TableOptions,
): void {
  const headerRowIndex = writer.rowCount;
  addHeaderRow(writer, columns);
  writer.repeatRows(headerRowIndex);
  for (const row of rows) writer.addRow(createCells(columns, row), minRowHeight);
  if (rows.length === 0) writer.addParagraph(emptyText, CELL_STYLES.center, 2 * HEADER_HEIGHT);
}
