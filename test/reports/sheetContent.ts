import type { Workbook, Worksheet } from 'exceljs';

export function getSheet(workbook: Workbook, name: string): Worksheet {
  const sheet = workbook.getWorksheet(name);
  if (!sheet) throw new Error(`The workbook has no sheet ${name}: ${listSheetNames(workbook)}`);
  return sheet;
}

export function listSheetNames(workbook: Workbook): string[] {
  return workbook.worksheets.map(({ name }) => name);
}

/** Lists the text of each row that has any. Empty cells are omitted and a merged range counts once. */
export function listRows(sheet: Worksheet): string[][] {
  const rows: string[][] = [];
  sheet.eachRow((row) => {
    const texts: string[] = [];
    row.eachCell((cell) => {
      if (cell.master === cell) texts.push(cell.text);
    });
    rows.push(texts);
  });
  return rows;
}

export function getImageBytes(workbook: Workbook, sheet: Worksheet): Buffer[] {
  return sheet
    .getImages()
    .map(({ imageId }) => Buffer.from(workbook.getImage(Number(imageId)).buffer as ArrayBuffer));
}
