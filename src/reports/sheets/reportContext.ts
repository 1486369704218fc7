import type { Workbook } from 'exceljs';
import type { TFunction } from 'i18next';

import type { CalendarDate, User } from '@/domain/entities';
import { countJudgements } from '@/domain/results';
import type { Language } from '@/i18n/i18n';

import { CELL_STYLES } from '../layout/cellStyles';
import { SheetWriter, type SheetOptions } from '../layout/SheetWriter';
import type { ReportImages, ReportModel } from '../reportModel';

const TITLE_HEIGHT = 30;
const WARNING_HEIGHT = 24;
export const PARAGRAPH_GAP = 6;

export interface ReportContext {
  workbook: Workbook;
  model: ReportModel;
  images: ReportImages;
  author: User;
  createdOn: CalendarDate;
  language: Language;
  t: TFunction;
}

/** Appends the floor of a one-floor report, so that `name` does not read as the whole building. */
export function appendFloor({ model: { floor }, t }: ReportContext, name: string): string {
  return floor === null ? name : t('reports.sheet.floorTitle', { name, floor });
}

export function createSheet(
  { workbook, model, language, t }: ReportContext,
  options: Pick<SheetOptions, 'name' | 'paper' | 'columnWidths'>,
): SheetWriter {
  const footerText = `${t(`reports.documentTitle.${model.kind}`)}  |  ${model.project.name}`;
  return new SheetWriter(workbook, { ...options, footerText, language });
}

export function addTitle(writer: SheetWriter, title: string): void {
  writer.addParagraph(title, CELL_STYLES.title, TITLE_HEIGHT);
}

/** Keeps a reader from taking an unsurveyed or pending part as free of asbestos. */
export function addUndeterminedWarning({ model, t }: ReportContext, writer: SheetWriter): void {
  const { unsurveyed, pendingAnalysis } = countJudgements(model.parts);
  if (unsurveyed + pendingAnalysis === 0) return;
  const text = t('reports.sheet.undetermined', { unsurveyed, pendingAnalysis });
  writer.addParagraph(text, CELL_STYLES.warning, WARNING_HEIGHT);
  writer.addSpace(PARAGRAPH_GAP);
}

/** Joins the values that exist, one to a line. */
export function joinLines(...lines: (string | null | undefined | false)[]): string {
  return lines.filter(Boolean).join('\n');
}
