import type { TFunction } from 'i18next';

import type { RowPosition, RowProblem } from './parsePlanRow';
import type { PlanFailure } from './PlanFileError';

const MAX_QUOTED_VALUE_LENGTH = 40;

export function formatPlanFailure(
  t: TFunction,
  { code, rowNumber, columns = [] }: PlanFailure,
): string {
  return t(`plan.import.failure.${code}`, {
    rowNumber,
    columns: columns.map((column) => t(`partField.${column}`)).join(', '),
  });
}

export function formatRowPosition(t: TFunction, { sheetName, rowNumber }: RowPosition): string {
  return sheetName === null
    ? t('plan.import.row', { rowNumber })
    : t('plan.import.sheetRow', { sheetName, rowNumber });
}

export function formatRowProblem(t: TFunction, { code, column, value }: RowProblem): string {
  return t(`plan.import.problem.${code}`, {
    column: t(`partField.${column}`),
    value: value.slice(0, MAX_QUOTED_VALUE_LENGTH),
  });
}
