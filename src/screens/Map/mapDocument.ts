/** The HTML of a location map that is shared as a PDF. */
import type { TFunction } from 'i18next';

import { LEVELS, type Judgement } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import { formatPartRoom, formatPartTitle } from '@/i18n/partLabels';
import {
  JUDGEMENT_APPEARANCE,
  KEY_JUDGEMENTS,
  LEVEL_APPEARANCE,
  MARKER_SYMBOLS,
} from '@/theme/appearance';
import { colors, tones } from '@/theme/theme';

/** A3 landscape, in points. */
export const MAP_PAGE = { pageWidth: 1191, pageHeight: 842 };

/** A longer list of parts starts on a page of its own. */
const MAX_SIDE_PART_COUNT = 22;

export interface MapDocument {
  t: TFunction;
  language: string;
  projectName: string;
  drawingName: string;
  date: string;
  /** A data URI, because the iOS printer does not load `file://` images. */
  imageUri: string;
  parts: PartOutline[];
  /** The project's parts that have no marker on any drawing. */
  unplottedCount: number;
}

// WebKit prints CSS pixels larger than Chromium does, so the first page stays under 1,050 px high.
const STYLE = `
  @page { size: A3 landscape; margin: 32px 0; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 12px/1.3 sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 26px; }
  h2 { margin: 0 0 8px; font-size: 15px; }
  .page { padding: 8px 40px 0; }
  header, .key { display: flex; flex-wrap: wrap; align-items: baseline; gap: 4px 24px; font-size: 15px; }
  header time { margin-left: auto; }
  .note { margin: 8px 0 0; text-align: left; }
  main { display: flex; gap: 24px; margin-top: 16px; }
  .map { flex: 1; min-width: 0; text-align: center; }
  img { max-width: 100%; max-height: 840px; vertical-align: top; }
  .key { margin-top: 12px; font-size: 13px; }
  aside { width: 350px; font-size: 11px; }
  .appendix { break-before: page; padding: 8px 40px; }
  .appendix .part { display: inline-flex; width: 24%; margin-right: 1%; vertical-align: top; }
  .part { display: flex; padding: 3px 0; border-top: 1px solid ${colors.border}; break-inside: avoid; }
  .part b { flex: none; width: 56px; }
  .level { padding: 0 6px; font-weight: bold; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderSymbol(judgement: Judgement): string {
  const { tone, markerShape } = JUDGEMENT_APPEARANCE[judgement];
  return `<span style="color: ${tones[tone].color}">${MARKER_SYMBOLS[markerShape]}</span>`;
}

function renderKey(t: TFunction): string {
  const judgements = KEY_JUDGEMENTS.map(
    (judgement) => `<span>${renderSymbol(judgement)} ${t(`judgement.${judgement}`)}</span>`,
  );
  const levels = LEVELS.map((level) => {
    const { color, textColor } = LEVEL_APPEARANCE[level];
    const label = `<span class="level" style="background: ${color}; color: ${textColor}">${t('level.short', { level })}</span>`;
    return `<span>${label} ${t('map.pdf.impactArea', { level })}</span>`;
  });
  return `<div class="key"><b>${t('map.legend.title')}</b>${[...judgements, ...levels].join('')}</div>`;
}

function renderPart(t: TFunction, part: PartOutline): string {
  const level = part.level === null ? [] : [t('level.long', { level: part.level })];
  const details = [formatPartRoom(part), t(`judgement.${part.judgement}`), ...level].join(' · ');
  return `<div class="part"><b>${renderSymbol(part.judgement)} ${part.partNumber}</b>
    <span>${escapeHtml(formatPartTitle(t, part))}<br>${escapeHtml(details)}</span></div>`;
}

export function buildMapHtml({
  t,
  language,
  projectName,
  drawingName,
  date,
  imageUri,
  parts,
  unplottedCount,
}: MapDocument): string {
  const sortedParts = [...parts].sort((first, second) => first.partNumber - second.partNumber);
  const partList = `<h2>${t('map.pdf.parts')}</h2>${sortedParts.map((part) => renderPart(t, part)).join('')}`;
  const hasAppendix = parts.length > MAX_SIDE_PART_COUNT;
  const hasSideList = parts.length > 0 && !hasAppendix;
  const note =
    unplottedCount > 0
      ? `<p class="note">${t('reports.sheet.unplotted', { count: unplottedCount })}</p>`
      : '';
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${t('map.title')}</title><style>${STYLE}</style></head>
<body>
<div class="page">
  <header>
    <h1>${t('map.title')}</h1>
    <span>${escapeHtml(projectName)} · ${escapeHtml(drawingName)}</span>
    <time>${t('map.pdf.date', { date })}</time>
  </header>
  <main><div class="map"><img src="${imageUri}" alt="">${renderKey(t)}${note}</div>${hasSideList ? `<aside>${partList}</aside>` : ''}</main>
</div>
${hasAppendix ? `<div class="appendix">${partList}</div>` : ''}
</body>
</html>`;
}
