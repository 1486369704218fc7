import type { Database } from '@/db/database';
import type { Part } from '@/domain/entities';
import {
  getFinding,
  getSurveyStamp,
  isEqualFinding,
  type Finding,
  type FindingChange,
} from '@/domain/findings';
import type { PartSurvey } from '@/domain/partSurveyForm';

import type { RepositoryContext } from './context';
import { getRecord, runTransaction, updateRecord } from './records';

/** Saves `values` against `openedPart`, and records who surveyed the part and when. */
export function saveFinding(
  context: RepositoryContext,
  openedPart: Part,
  values: Finding | PartSurvey,
): Part {
  const now = context.clock.now().toISOString();
  const stamp = getSurveyStamp(openedPart, values, context.user.id, now);
  return updateRecord(context, 'part', openedPart, { ...values, ...stamp });
}

export function getExistingPart(database: Database, partId: string): Part {
  const part = getRecord(database, 'part', partId);
  if (!part) throw new Error(`Part ${partId} does not exist`);
  return part;
}

export interface PartRevision {
  before: Part;
  after: Part;
}

/** Saves all `changes` in one transaction. Pass the result to `undoBulkEdit` to revert them. */
export function saveBulkEdit(context: RepositoryContext, changes: FindingChange[]): PartRevision[] {
  return runTransaction(context, () =>
    changes.map(({ part, finding }) => {
      const before = getExistingPart(context.database, part.id);
      return { before, after: saveFinding(context, before, finding) };
    }),
  );
}

/** Returns the number of parts restored. A part that was edited or deleted since is skipped. */
export function undoBulkEdit(context: RepositoryContext, revisions: PartRevision[]): number {
  return runTransaction(context, () => {
    let restoredCount = 0;
    for (const { before, after } of revisions) {
      const current = getRecord(context.database, 'part', before.id);
      if (!current || !isEqualFinding(current, after)) continue;
      const { surveyedBy, surveyedAt } = before;
      updateRecord(context, 'part', current, { ...getFinding(before), surveyedBy, surveyedAt });
      restoredCount += 1;
    }
    return restoredCount;
  });
}
