/** The name and floor of a drawing, and how an import proposes them. */
import { z } from 'zod';

import { nameText, requiredName } from './fieldSchemas';
import { isSameFloor } from './floors';
import { MAX_NAME_LENGTH } from './limits';

/** A site plan or an elevation has no floor. */
export const drawingLabelSchema = z.object({ name: requiredName, floor: nameText });

export type DrawingLabel = z.output<typeof drawingLabelSchema>;

const MAX_TITLE_LENGTH = 40;
const TITLE_PATTERN =
  /(平面|天井伏|屋根伏|立面|断面|配置|矩計|展開)(詳細)?図|仕上表|\b(plan|elevation)\b/i;
const REFERENCE_PATTERN = /参照|\bsee\b|\bkey plan\b/i;
const LATIN_FLOOR_PATTERN = /(?:^|[^a-z\d])(B\d{1,2}F|M?\d{1,2}F|RF)(?![a-z\d])/i;
const JAPANESE_FLOOR_PATTERN = /((?:地下|中|B|M)?\d{1,2}階|R階|屋上)(?![建段])/;
/** Names that a camera or a scanner gives, such as `IMG_0042` and `20260501_0930`. */
const GENERATED_NAME_PATTERN = /^(img|dsc|pxl|scan|image|photo)?[\d\s_-]*$|^[\da-f-]{36}$/i;

export interface PageDescription {
  fileName: string;
  pageIndex: number;
  pageCount: number;
  /** The lines of text on the page, the largest first. */
  lines: string[];
}

export interface LabelWording {
  nameFloorPlan(floor: string): string;
  namePage(fileTitle: string, pageNumber: number): string;
}

function cleanText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

function findFloor(text: string): string | undefined {
  const match = JAPANESE_FLOOR_PATTERN.exec(text) ?? LATIN_FLOOR_PATTERN.exec(text);
  return match?.[1]?.toUpperCase();
}

function findTitle(lines: string[]): string | undefined {
  const titles = lines
    // Title blocks space out their characters: `1 階 平 面 図`.
    .map((line) => cleanText(line).replace(/ (?=[\u3040-\u9fff])/g, ''))
    .filter((line) => line.length <= MAX_TITLE_LENGTH)
    .filter((line) => TITLE_PATTERN.test(line) && !REFERENCE_PATTERN.test(line));
  return titles.find(findFloor) ?? titles[0];
}

/**
 * Proposes the floor from the page's title, from the name of a single-page file, or from the page's
 * position in a scan with one page for each of `projectFloors`, whose spelling it keeps.
 */
export function proposeFloor(page: PageDescription, projectFloors: string[]): string {
  const { fileName, pageIndex, pageCount, lines } = page;
  const floor =
    findFloor(findTitle(lines) ?? '') ??
    (pageCount === 1 ? findFloor(cleanText(fileName)) : undefined);
  if (floor) return projectFloors.find((candidate) => isSameFloor(candidate, floor)) ?? floor;
  const isScanOfEachFloor =
    lines.length === 0 && pageCount > 1 && pageCount === projectFloors.length;
  return isScanOfEachFloor ? (projectFloors[pageIndex] ?? '') : '';
}

/** Proposes the page's title, else a meaningful file name, else a name made from `floor`. */
export function proposeName(page: PageDescription, floor: string, wording: LabelWording): string {
  const fileTitle = cleanText(page.fileName).replace(/(.)\.\w+$/, '$1');
  const isSinglePage = page.pageCount === 1;
  const hasMeaningfulFileName = isSinglePage && !GENERATED_NAME_PATTERN.test(fileTitle);
  const fileBasedName = isSinglePage ? fileTitle : wording.namePage(fileTitle, page.pageIndex + 1);
  const name =
    findTitle(page.lines) ??
    (floor && !hasMeaningfulFileName ? wording.nameFloorPlan(floor) : fileBasedName);
  return [...name].slice(0, MAX_NAME_LENGTH).join('');
}
