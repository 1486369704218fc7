import type { Border, Borders, Style } from 'exceljs';

import { JUDGEMENTS, type Judgement, type Level } from '@/domain/entities';
import type { Language } from '@/i18n/i18n';
import { JUDGEMENT_APPEARANCE, LEVEL_APPEARANCE } from '@/theme/appearance';
import { colors, tones } from '@/theme/theme';

import type { Font } from './wrapText';

export interface CellStyle extends Font {
  color?: string;
  fill?: string;
  align?: 'left' | 'center' | 'right';
  borders?: readonly ('top' | 'left' | 'bottom' | 'right')[];
  numberFormat?: string;
}

const FONT_NAMES: Record<Language, string> = { en: 'Arial', ja: 'MS PGothic' };
const RULE_COLOR = '#9AA0B1';
const BOX = ['top', 'left', 'bottom', 'right'] as const;

const text: CellStyle = { size: 9, borders: BOX };
const gap: CellStyle = { size: 9, align: 'center', color: colors.warning, isBold: true };

/** Styles are constants, because exceljs caches each style by object identity. */
export const CELL_STYLES = {
  coverTitle: { size: 22, isBold: true, align: 'center' },
  coverSubtitle: { size: 14, align: 'center' },
  coverCaption: { size: 10, align: 'center', color: colors.textSecondary },
  title: { size: 14, isBold: true },
  heading: { size: 11, isBold: true, color: colors.accent },
  band: { size: 11, isBold: true, fill: colors.accentTint, borders: BOX },
  note: { size: 9, color: colors.textSecondary },
  warning: { ...text, isBold: true, color: colors.warning, fill: colors.warningTint },
  header: { ...text, isBold: true, align: 'center', fill: colors.track },
  label: { ...text, color: colors.textSecondary, fill: colors.field },
  text,
  strong: { ...text, isBold: true },
  center: { ...text, align: 'center' },
  centerStrong: { ...text, align: 'center', isBold: true },
  centerMuted: { ...text, align: 'center', color: colors.textSecondary },
  right: { ...text, align: 'right' },
  quantity: { ...text, align: 'right', numberFormat: '#,##0.0##_W;;"–"_W' },
  wholeQuantity: { ...text, align: 'right', numberFormat: '#,##0_W;;"–"_W' },
  legend: { ...text, size: 8 },
  legendCenter: { ...text, size: 8, align: 'center' },
  blank: { size: 9 },
  frameTop: { size: 9, borders: ['top', 'left'] },
  frameSide: { ...gap, borders: ['left'] },
  frameBottom: { size: 9, borders: ['bottom', 'left'] },
  gap,
  boxedGap: { ...gap, borders: BOX },
  groupStart: { ...text, align: 'center', isBold: true, fill: colors.accentTint },
} as const satisfies Record<string, CellStyle>;

function createJudgementStyles(base: CellStyle): Record<Judgement, CellStyle> {
  const entries = JUDGEMENTS.map((judgement) => {
    const { color, tint } = tones[JUDGEMENT_APPEARANCE[judgement].tone];
    return [judgement, { ...base, color, fill: tint }];
  });
  return Object.fromEntries(entries);
}

function createLevelStyle(level: Level): CellStyle {
  const { color, textColor } = LEVEL_APPEARANCE[level];
  return { ...CELL_STYLES.legendCenter, isBold: true, color: textColor, fill: color };
}

export const JUDGEMENT_STYLES = createJudgementStyles(CELL_STYLES.centerStrong);
export const LEGEND_JUDGEMENT_STYLES = createJudgementStyles(CELL_STYLES.legend);
export const LEGEND_SYMBOL_STYLES = createJudgementStyles(CELL_STYLES.legendCenter);
export const LEVEL_STYLES = {
  1: createLevelStyle(1),
  2: createLevelStyle(2),
  3: createLevelStyle(3),
};

export function getFontName(language: Language): string {
  return FONT_NAMES[language];
}

/** Text that starts or ends at a rule is set off from it. A number format does that with `_W`. */
export function isIndented({ borders, align, numberFormat }: CellStyle): boolean {
  return borders !== undefined && align !== 'center' && numberFormat === undefined;
}

function toExcelColor(color: string): { argb: string } {
  return { argb: `FF${color.slice(1)}` };
}

export function toExcelStyle(style: CellStyle, language: Language): Partial<Style> {
  const rule: Border = { style: 'thin', color: toExcelColor(RULE_COLOR) };
  const border: Partial<Borders> = Object.fromEntries(
    style.borders?.map((side) => [side, rule]) ?? [],
  );
  const align = style.align ?? 'left';
  return {
    font: {
      name: getFontName(language),
      size: style.size,
      bold: style.isBold,
      color: toExcelColor(style.color ?? colors.text),
    },
    alignment: {
      horizontal: align,
      vertical: 'middle',
      wrapText: true,
      indent: isIndented(style) ? 1 : 0,
    },
    border,
    numFmt: style.numberFormat,
    ...(style.fill && {
      fill: { type: 'pattern', pattern: 'solid', fgColor: toExcelColor(style.fill) },
    }),
  };
}
