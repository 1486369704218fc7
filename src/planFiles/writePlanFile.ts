import type { TFunction } from 'i18next';

import type { PlannedPart } from '@/domain/plan';
import { formatLocation, formatMaterial } from '@/i18n/partLabels';
import { createWorkbook, toCellText, writeWorkbook } from '@/reports/files/xlsx';

import { PLAN_COLUMNS, type PlanColumn } from './planColumns';

const COLUMN_WIDTHS: Record<PlanColumn, number> = {
  floor: 8,
  room: 26,
  location: 18,
  materialCategory: 32,
  plannedAction: 16,
  sampleCount: 14,
};

/** Writes `parts` as an .xlsx file that `readPlanFile` reads back unchanged. */
export function writePlanFile(t: TFunction, parts: PlannedPart[]): Promise<Uint8Array> {
  const workbook = createWorkbook();
  const sheet = workbook.addWorksheet(t('plan.export.sheetName'), {
    views: [{ state: 'frozen', ySplit: 1 }],
    pageSetup: { paperSize: 9, fitToPage: true, fitToHeight: 0, printTitlesRow: '1:1' },
  });
  sheet.columns = PLAN_COLUMNS.map((column) => ({
    key: column,
    header: t(`partField.${column}`),
    width: COLUMN_WIDTHS[column],
    // The text format stops Excel from turning a room such as 1-2 into a date.
    style: {
      numFmt: column === 'sampleCount' ? '0' : '@',
      alignment: { wrapText: true, vertical: 'top' },
    },
  }));
  sheet.getRow(1).font = { bold: true };
  sheet.addRows(
    parts.map((part) => ({
      floor: toCellText(part.floor),
      room: toCellText(part.room),
      location: toCellText(formatLocation(t, part.location)),
      materialCategory: toCellText(formatMaterial(t, part.materialCategory)),
      plannedAction: t(`plannedAction.${part.plannedAction}`),
      sampleCount: part.sampleCount,
    })),
  );
  return writeWorkbook(workbook);
}
