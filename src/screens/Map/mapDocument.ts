/** The HTML of a location map that is shared as a PDF. */
import type { TFunction } from 'i18next';

import { LEVELS, type Judgement, type Part } from '@/domain/entities';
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
  parts: Part[];
}

// Sizes are relative to the page's width, because iOS and Android map CSS pixels to points differently.
const STYLE = `
  @page { size: A3 landscape; margin: 0; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 0.8vw/1.3 sans-serif; color: ${colors.text}; }
  h1 { margin: 0; font-size: 1.7vw; }
  h2 { margin: 0 0 0.5vw; font-size: 1vw; }
  .page { display: flex; flex-direction: column; gap: 1vw; height: 69vw; padding: 2.5vw 2.5vw 1vw; }
  header, .key { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0.4vw 1.6vw; font-size: 1vw; }
  header time { margin-left: auto; }
  main { display: flex; flex: 1; gap: 1.5vw; min-height: 0; }
  img { flex: 1; min-width: 0; height: 100%; object-fit: contain; border: 1px solid ${colors.border}; }
  aside { width: 20vw; }
  .appendix { break-before: page; padding: 2.5vw; columns: 4; box-decoration-break: clone; -webkit-box-decoration-break: clone; }
  .part { display: flex; gap: 0.5vw; padding: 0.15vw 0; border-top: 1px solid ${colors.border}; break-inside: avoid; overflow-wrap: anywhere; }
  .part b { flex: none; width: 3.2vw; }
  .level { padding: 0 0.4vw; font-weight: bold; }`;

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

function renderPart(t: TFunction, part: Part): string {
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
}: MapDocument): string {
  const sortedParts = [...parts].sort((first, second) => first.partNumber - second.partNumber);
  const partList = `<h2>${t('map.pdf.parts')}</h2>${sortedParts.map((part) => renderPart(t, part)).join('')}`;
  const hasAppendix = parts.length > MAX_SIDE_PART_COUNT;
  const hasSideList = parts.length > 0 && !hasAppendix;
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
  <main><img src="${imageUri}" alt="">${hasSideList ? `<aside>${partList}</aside>` : ''}</main>
  ${renderKey(t)}
</div>
${hasAppendix ? `<div class="appendix">${partList}</div>` : ''}
</body>
</html>`;
}
