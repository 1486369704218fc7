import type { Workbook } from 'exceljs';

import type { Language } from '@/i18n/i18n';
import { buildReport } from '@/reports/buildReport';
import { readWorkbook } from '@/reports/files/xlsx';
import {
  createReportModel,
  type ProjectRecords,
  type ReportImages,
  type ReportScope,
} from '@/reports/reportModel';

import { buildUser } from '../factories';
import { buildProjectRecords } from './sampleRecords';

interface TestReportOptions extends Partial<ReportScope> {
  images?: ReportImages;
  language?: Language;
}

/** Writes a spreadsheet, by default the English preliminary report. */
export function writeTestReport(
  records: Partial<ProjectRecords>,
  { images = new Map(), language = 'en', ...scope }: TestReportOptions = {},
): Promise<Uint8Array> {
  const model = createReportModel(buildProjectRecords(records), {
    kind: 'prelim',
    floor: null,
    includesPhotos: true,
    ...scope,
  });
  return buildReport({ model, images, language, author: buildUser(), createdOn: '2026-04-20' });
}

/** Writes a spreadsheet and parses it again. */
export async function buildTestReport(
  records: Partial<ProjectRecords>,
  options?: TestReportOptions,
): Promise<Workbook> {
  return readWorkbook(await writeTestReport(records, options));
}
