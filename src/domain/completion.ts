export interface Completion {
  partCount: number;
  surveyedCount: number;
}

/** Rounds down, so that 100 appears only when every part is surveyed. */
export function getCompletionPercent({ partCount, surveyedCount }: Completion): number {
  return partCount === 0 ? 0 : Math.floor((surveyedCount * 100) / partCount);
}
