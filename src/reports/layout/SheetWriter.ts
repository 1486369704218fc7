import type { ImageRange, Style, Workbook, Worksheet } from 'exceljs';

import type { Language } from '@/i18n/i18n';

import type { JpegImage } from '../files/jpeg';
import { addJpeg, createSheetName, toCellText } from '../files/xlsx';
import { isIndented, toExcelStyle, type CellStyle } from './cellStyles';
import { createSheetOptions, getPageHeight, type Paper } from './pageSetup';
import { wrapText } from './wrapText';

/** A column width counts digits of the workbook's default font, which are 7 px wide. */
const POINTS_PER_WIDTH_UNIT = 5.25;
const EMU_PER_POINT = 12_700;
/** Japanese fonts need more leading than Latin ones, and any cell can hold either. */
const LINE_HEIGHT_FACTOR = 1.45;
const CELL_PADDING = 5;
const INDENT_WIDTH = 8;
const IMAGE_PADDING = 5;
/** Excel's limit is 409 points. */
const MAX_ROW_HEIGHT = 400;

export interface Cell {
  value: string | number | null;
  style: CellStyle;
  columnSpan?: number;
}

export interface SheetOptions {
  name: string;
  paper: Paper;
  columnWidths: number[];
  footerText: string;
  language: Language;
}

interface ImageBox {
  columnIndex: number;
  firstRowIndex: number;
  /** Defaults to every row from `firstRowIndex` on. */
  rowCount?: number;
  isTopAligned?: boolean;
}

interface RowLayout {
  cells: Cell[];
  height: number;
}

/** Appends rows and images to a printable sheet. All lengths are in points. */
export class SheetWriter {
  private readonly sheet: Worksheet;
  private readonly excelStyles = new Map<CellStyle, Partial<Style>>();
  private readonly imageIds = new Map<JpegImage, number>();
  private readonly rowHeights: number[] = [];
  private repeatedHeight = 0;
  private usedHeight = 0;

  constructor(
    private readonly workbook: Workbook,
    private readonly options: SheetOptions,
  ) {
    const { name, paper, footerText, language, columnWidths } = options;
    this.sheet = workbook.addWorksheet(
      createSheetName(workbook, name),
      createSheetOptions(paper, footerText, language),
    );
    this.sheet.columns = columnWidths.map((width) => ({ width: width / POINTS_PER_WIDTH_UNIT }));
  }

  get rowCount(): number {
    return this.rowHeights.length;
  }

  /** The height left on the page that the last `startPage` began. */
  get remainingHeight(): number {
    return getPageHeight(this.options.paper) - this.usedHeight;
  }

  measureRow(cells: Cell[], minHeight = 0): number {
    return this.layOutRows(cells, minHeight).reduce((sum, { height }) => sum + height, 0);
  }

  /** Adds a row tall enough for its text. Text beyond the tallest row continues in further rows. */
  addRow(cells: Cell[], minHeight = 0): void {
    this.layOutRows(cells, minHeight).forEach((row) => this.writeRow(row));
  }

  /** Adds `text` across all columns. */
  addParagraph(text: string, style: CellStyle, minHeight = 0): void {
    this.addRow([{ value: text, style, columnSpan: this.options.columnWidths.length }], minHeight);
  }

  addSpace(height: number): void {
    this.writeRow({ cells: [], height: roundToPixel(height) });
  }

  /** Prints the rows from `firstRowIndex` to the current one at the top of each later page. */
  repeatRows(firstRowIndex: number): void {
    this.sheet.pageSetup.printTitlesRow = `${firstRowIndex + 1}:${this.rowCount}`;
    this.repeatedHeight = this.sumRowHeights(firstRowIndex);
  }

  /** Keeps the first `rowCount` rows on screen while the rest scrolls. */
  freezeRows(rowCount: number): void {
    this.sheet.views = [{ state: 'frozen', ySplit: rowCount, showGridLines: false }];
  }

  /** Shrinks the printed sheet to a single page if it is longer. */
  fitToOnePage(): void {
    this.sheet.pageSetup.fitToHeight = 1;
  }

  startPage(): void {
    this.sheet.getRow(this.rowCount).addPageBreak();
    this.usedHeight = this.repeatedHeight;
  }

  /**
   * Fits `image` into `box` in its true proportions. Both anchors are in one column, because column widths vary with the reader's fonts.
   */
  addImage(image: JpegImage, box: ImageBox): void {
    const { columnIndex, firstRowIndex, rowCount, isTopAligned } = box;
    const boxWidth = this.sumColumnWidths(columnIndex, 1);
    const boxHeight = this.sumRowHeights(firstRowIndex, rowCount);
    const scale = Math.min(
      (boxWidth - 2 * IMAGE_PADDING) / image.width,
      (boxHeight - 2 * IMAGE_PADDING) / image.height,
    );
    const left = (boxWidth - image.width * scale) / 2;
    const top = isTopAligned ? 0 : (boxHeight - image.height * scale) / 2;
    const imageId = this.imageIds.get(image) ?? addJpeg(this.workbook, image.bytes);
    this.imageIds.set(image, imageId);
    const range = {
      tl: this.createAnchor(columnIndex, firstRowIndex, left, top),
      br: this.createAnchor(
        columnIndex,
        firstRowIndex,
        boxWidth - left,
        top + image.height * scale,
      ),
    };
    this.sheet.addImage(imageId, range as ImageRange);
  }

  private createAnchor(columnIndex: number, firstRowIndex: number, left: number, top: number) {
    let rowIndex = firstRowIndex;
    let offset = top;
    for (const height of this.rowHeights.slice(firstRowIndex)) {
      if (offset < height) break;
      offset -= height;
      rowIndex += 1;
    }
    return {
      nativeCol: columnIndex,
      nativeColOff: Math.round(left * EMU_PER_POINT),
      nativeRow: rowIndex,
      nativeRowOff: Math.round(offset * EMU_PER_POINT),
    };
  }

  private sumRowHeights(firstRowIndex: number, rowCount = Infinity): number {
    return this.rowHeights
      .slice(firstRowIndex, firstRowIndex + rowCount)
      .reduce((sum, height) => sum + height, 0);
  }

  private sumColumnWidths(firstColumnIndex: number, columnCount: number): number {
    return this.options.columnWidths
      .slice(firstColumnIndex, firstColumnIndex + columnCount)
      .reduce((sum, width) => sum + width, 0);
  }

  private layOutRows(cells: Cell[], minHeight: number): RowLayout[] {
    const createRow = (height: number): RowLayout => ({
      cells: cells.map((cell) => ({ ...cell, value: null })),
      height,
    });
    const rows = [createRow(minHeight)];
    let columnIndex = 0;
    cells.forEach((cell, cellIndex) => {
      const { value, style, columnSpan = 1 } = cell;
      const padding = CELL_PADDING + (isIndented(style) ? INDENT_WIDTH : 0);
      const width = this.sumColumnWidths(columnIndex, columnSpan) - padding;
      columnIndex += columnSpan;
      const lines = typeof value === 'string' ? wrapText(value, width, style) : [''];
      const lineHeight = style.size * LINE_HEIGHT_FACTOR;
      const maxLineCount = Math.floor((MAX_ROW_HEIGHT - CELL_PADDING) / lineHeight);
      for (let rowIndex = 0; rowIndex * maxLineCount < lines.length; rowIndex += 1) {
        const rowLines = lines.slice(rowIndex * maxLineCount, (rowIndex + 1) * maxLineCount);
        const row = (rows[rowIndex] ??= createRow(0));
        row.height = Math.max(row.height, rowLines.length * lineHeight + CELL_PADDING);
        if (typeof value !== 'string') row.cells[cellIndex] = cell;
        else
          row.cells[cellIndex] = {
            ...cell,
            value: toCellText(rowLines.join('').trimEnd()) || null,
          };
      }
    });
    return rows.map((row) => ({ ...row, height: roundToPixel(row.height) }));
  }

  private writeRow({ cells, height }: RowLayout): void {
    const rowNumber = this.rowHeights.push(height);
    const row = this.sheet.getRow(rowNumber);
    row.height = height;
    this.usedHeight += height;
    let columnNumber = 1;
    for (const { value, style, columnSpan = 1 } of cells) {
      const cell = row.getCell(columnNumber);
      cell.value = value;
      cell.style = this.getExcelStyle(style);
      if (columnSpan > 1) {
        this.sheet.mergeCells(rowNumber, columnNumber, rowNumber, columnNumber + columnSpan - 1);
      }
      columnNumber += columnSpan;
    }
  }

  private getExcelStyle(style: CellStyle): Partial<Style> {
    const excelStyle = this.excelStyles.get(style) ?? toExcelStyle(style, this.options.language);
    this.excelStyles.set(style, excelStyle);
    return excelStyle;
  }
}

/** Readers round a row to whole pixels, which would otherwise distort an image across rows. */
function roundToPixel(points: number): number {
  return Math.ceil(points / 0.75) * 0.75;
}
