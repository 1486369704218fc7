import type { PlanColumn } from './planColumns';

/** Why a whole file cannot be imported. */
export interface PlanFailure {
  code:
    | 'unreadable'
    | 'tooLarge'
    | 'unknownEncoding'
    | 'unclosedQuote'
    | 'missingColumns'
    | 'repeatedColumn'
    | 'noRows';
  rowNumber?: number;
  columns?: PlanColumn[];
}

export class PlanFileError extends Error {
  constructor(
    readonly failure: PlanFailure,
    options?: ErrorOptions,
  ) {
    super(`The plan file was rejected with code ${failure.code}`, options);
  }
}
