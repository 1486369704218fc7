import type { AddWorksheetOptions, PaperSize } from 'exceljs';

import type { Language } from '@/i18n/i18n';

import { toCellText } from '../files/xlsx';
import { getFontName } from './cellStyles';

const POINTS_PER_INCH = 72;
const MARGINS = { left: 0.55, right: 0.55, top: 0.6, bottom: 0.7, header: 0.3, footer: 0.35 };
/** Printers round row heights up, so a page is never filled completely. */
const USABLE_HEIGHT_FRACTION = 0.97;
/** Excel rejects a footer above 255 characters, and each `&` counts twice. */
const MAX_FOOTER_TEXT_LENGTH = 70;

/** `code` is the ECMA-376 paper size. `height` is in points. */
const PAPERS = {
  a4Portrait: { code: 9, orientation: 'portrait', height: 842 },
  a4Landscape: { code: 9, orientation: 'landscape', height: 595 },
  a3Landscape: { code: 8, orientation: 'landscape', height: 842 },
} as const;

export type Paper = keyof typeof PAPERS;

/** Returns the height in points that rows may fill on one page. */
export function getPageHeight(paper: Paper): number {
  const marginHeight = (MARGINS.top + MARGINS.bottom) * POINTS_PER_INCH;
  return (PAPERS[paper].height - marginHeight) * USABLE_HEIGHT_FRACTION;
}

function createFooter(text: string, language: Language): string {
  // The font name follows the size, so that text starting with a digit does not extend the size.
  const font = `&8&"${getFontName(language)},Regular"`;
  const line = toCellText(text.replace(/\s+/g, ' ').slice(0, MAX_FOOTER_TEXT_LENGTH));
  return `&L${font}${line.replaceAll('&', '&&')}&R${font}&P / &N`;
}

export function createSheetOptions(
  paper: Paper,
  footerText: string,
  language: Language,
): Partial<AddWorksheetOptions> {
  return {
    views: [{ showGridLines: false }],
    headerFooter: { oddFooter: createFooter(footerText, language) },
    pageSetup: {
      paperSize: PAPERS[paper].code as PaperSize,
      orientation: PAPERS[paper].orientation,
      fitToPage: true,
      fitToWidth: 1,
      fitToHeight: 0,
      horizontalCentered: true,
      margins: MARGINS,
    },
  };
}
