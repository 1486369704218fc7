import type { PlannedAction } from '@/domain/entities';
import { MAX_NAME_LENGTH, MAX_SAMPLE_COUNT } from '@/domain/limits';
import type { PlannedPart } from '@/domain/plan';
import { normalizeText } from '@/domain/text';
import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import { parseLocation, parseMaterial } from '@/i18n/partLabels';

import { REQUIRED_COLUMNS, type PlanColumn } from './planColumns';

export type PlanCells = Record<PlanColumn, string>;

export interface RowPosition {
  /** Null when the plan is on one sheet. */
  sheetName: string | null;
  rowNumber: number;
}

export interface ImportedRow extends RowPosition {
  part: PlannedPart;
}

interface CellProblem {
  code: keyof typeof en.plan.import.problem;
  column: PlanColumn;
  value: string;
}

export type RowProblem = RowPosition & CellProblem;

const ACTION_LABELS: Record<PlannedAction, string[]> = {
  sample: [
    'sample',
    en.plannedAction.sample,
    ja.plannedAction.sample,
    'analysis',
    '採取',
    '分析',
    '採取分析',
  ],
  visual: ['visual', en.plannedAction.visual, ja.plannedAction.visual, '目視', '目視調査'],
};
const ACTION_BY_LABEL = new Map([
  ...ACTION_LABELS.sample.map((label) => [normalizeText(label), 'sample'] as const),
  ...ACTION_LABELS.visual.map((label) => [normalizeText(label), 'visual'] as const),
]);

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const BLANK_MARK_PATTERN = /^[-‐–—―−ー－]?$/;

function findNameProblem(value: string): CellProblem['code'] | null {
  if (value === '') return 'empty';
  if (value.length > MAX_NAME_LENGTH) return 'tooLong';
  if (TIMESTAMP_PATTERN.test(value)) return 'date';
  return SPREADSHEET_ERROR_PATTERN.test(value) ? 'cellError' : null;
}

/** A blank action follows the count, and a blank count is 0. */
function parseSampling(
  cells: PlanCells,
): Pick<PlannedPart, 'plannedAction' | 'sampleCount'> | CellProblem {
  const reportProblem = (code: CellProblem['code'], column: PlanColumn) => ({
    code,
    column,
    value: cells[column],
  });
  const action = ACTION_BY_LABEL.get(normalizeText(cells.plannedAction));
  if (!action && !BLANK_MARK_PATTERN.test(cells.plannedAction))
    return reportProblem('unknownAction', 'plannedAction');

  const countText = BLANK_MARK_PATTERN.test(cells.sampleCount) ? '0' : cells.sampleCount;
  const sampleCount = Number(countText);
  if (!/^\d+(\.0+)?$/.test(countText) || sampleCount > MAX_SAMPLE_COUNT)
    return reportProblem('invalidCount', 'sampleCount');
  if (action === 'sample' && sampleCount === 0)
    return reportProblem('samplingWithoutCount', 'sampleCount');
  if (action === 'visual' && sampleCount > 0)
    return reportProblem('visualWithCount', 'sampleCount');
  return { plannedAction: sampleCount > 0 ? 'sample' : 'visual', sampleCount };
}

/** Returns the part that `cells` describe, or every problem of the row. */
export function parsePlanRow(cells: PlanCells): PlannedPart | CellProblem[] {
  const problems = REQUIRED_COLUMNS.flatMap((column): CellProblem[] => {
    const code = findNameProblem(cells[column]);
    return code ? [{ code, column, value: cells[column] }] : [];
  });
  const sampling = parseSampling(cells);
  if ('code' in sampling) return [...problems, sampling];
  if (problems.length > 0) return problems;
  return {
    floor: cells.floor,
    room: cells.room,
    location: parseLocation(cells.location),
    materialCategory: parseMaterial(cells.materialCategory),
    ...sampling,
  };
}
