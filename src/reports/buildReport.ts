import type { WorkbookView } from 'exceljs';

import { getTranslator } from '@/i18n/i18n';

import { toSafeFileName } from './files/exportFile';
import { createWorkbook, toCellText, writeWorkbook } from './files/xlsx';
import type { SpreadsheetKind } from './reportModel';
import { addAnalysisRequestSheet } from './sheets/analysisRequestSheet';
import { addCoverSheet } from './sheets/coverSheet';
import { addMapSheets } from './sheets/mapSheets';
import { addPhotoLedgerSheet } from './sheets/photoLedgerSheet';
import type { ReportContext } from './sheets/reportContext';
import { addRoomSheets } from './sheets/roomSheets';
import {
  addAsbestosSheet,
  addNotInspectedSheet,
  addPartsSheet,
  addQuantitiesSheet,
  addSamplesSheet,
} from './sheets/tableSheets';

const SHEET_BUILDERS: Record<SpreadsheetKind, ((context: ReportContext) => void)[]> = {
  prelim: [
    addCoverSheet,
    addAsbestosSheet,
    addPartsSheet,
    addNotInspectedSheet,
    addQuantitiesSheet,
    addSamplesSheet,
    addMapSheets,
    addPhotoLedgerSheet,
  ],
  prelimAlt: [
    addCoverSheet,
    addRoomSheets,
    addNotInspectedSheet,
    addQuantitiesSheet,
    addSamplesSheet,
    addMapSheets,
  ],
  analysisRequest: [addAnalysisRequestSheet],
};

/** The window size is in twentieths of a point. */
const WORKBOOK_VIEW: WorkbookView = {
  x: 0,
  y: 0,
  width: 24_000,
  height: 14_000,
  firstSheet: 0,
  activeTab: 0,
  visibility: 'visible',
};

export type ReportInput = Omit<ReportContext, 'workbook' | 't'>;

/** Returns the bytes of the .xlsx file for `input.model.kind`. */
export function buildReport(input: ReportInput): Promise<Uint8Array> {
  const workbook = createWorkbook();
  workbook.creator = toCellText(input.author.displayName);
  workbook.lastModifiedBy = workbook.creator;
  // Each sheet's view refers to this one.
  workbook.views = [WORKBOOK_VIEW];
  const context = { ...input, workbook, t: getTranslator(input.language) };
  for (const addSheets of SHEET_BUILDERS[input.model.kind]) addSheets(context);
  return writeWorkbook(workbook);
}

/** The name has no date, so that a report sent again becomes the next version of one file. */
export function getReportFileName({
  model,
  language,
}: Pick<ReportInput, 'model' | 'language'>): string {
  const kindName = getTranslator(language)(`reports.fileName.${model.kind}`);
  return toSafeFileName(
    `${[kindName, model.floor, model.project.name].filter(Boolean).join('_')}.xlsx`,
  );
}
