import { normalizeText } from '@/domain/text';
import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';

export const REQUIRED_COLUMNS = ['floor', 'room', 'location', 'materialCategory'] as const;
export const PLAN_COLUMNS = [...REQUIRED_COLUMNS, 'plannedAction', 'sampleCount'] as const;

export const MAX_HEADER_ROW_NUMBER = 50;

export type PlanColumn = (typeof PLAN_COLUMNS)[number];

/** Headers that surveyors use besides the app's own labels, the most specific first. */
const HEADER_SYNONYMS: Record<PlanColumn, string[]> = {
  floor: ['storey', '階数', 'フロア', '階層'],
  room: ['room name', '室名', '部屋名', '室', '場所'],
  location: ['position', '調査部位', '使用部位', '箇所'],
  materialCategory: [
    'material category',
    '建材種類',
    '建材の種別',
    '建材',
    '材料',
    'material name',
    '建材名',
    '材料名',
  ],
  plannedAction: ['action', 'method', '方法', '調査区分'],
  sampleCount: ['samples', 'number of samples', '検体数', '採取数', 'サンプル数'],
};

function normalizeHeader(text: string): string {
  return normalizeText(text).replace(/[\s_*※:]/g, '');
}

const HEADERS = PLAN_COLUMNS.map((column) => ({
  column,
  headers: [column, en.partField[column], ja.partField[column], ...HEADER_SYNONYMS[column]].map(
    normalizeHeader,
  ),
}));

/** Maps each plan column that `cells` name to the indexes of its most specific header. */
export function findColumnIndexes(cells: string[]): Map<PlanColumn, number[]> {
  const normalizedCells = cells.map(normalizeHeader);
  const indexes = new Map<PlanColumn, number[]>();
  for (const { column, headers } of HEADERS) {
    const header = headers.find((candidate) => normalizedCells.includes(candidate));
    if (header)
      indexes.set(
        column,
        normalizedCells.flatMap((cell, index) => (cell === header ? [index] : [])),
      );
  }
  return indexes;
}
