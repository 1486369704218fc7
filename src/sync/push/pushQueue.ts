import { ApiError } from '@/api/ApiError';
import { pushChanges, type PushChange } from '@/api/sync';
import type { PendingChange } from '@/domain/changes';
import { runTransaction } from '@/repositories/context';
import { markChangesSent } from '@/repositories/replica/queue';

import type { Cycle } from '../cycle';
import { getSyncState } from '../syncState';
import { applyResults, type ChangeResult } from './applyResults';
import { selectBatch } from './selectBatch';

function toPushChange(change: PendingChange): PushChange {
  const { id, entity, entityId, op, payload, baseVersion } = change;
  return { id, entity, entityId, op, payload, baseVersion };
}

/** Sends batches until every remaining change is a conflict or waits for one. */
export async function pushQueue({
  context,
  http,
  signal,
  batchSize,
  notify,
}: Cycle): Promise<void> {
  const selectNext = (): PendingChange[] => selectBatch(context, batchSize);
  for (let batch = selectNext(); batch.length > 0; batch = selectNext()) {
    runTransaction(context, () => markChangesSent(context, batch));
    const { cursor } = getSyncState(context.database);
    const results = await pushChanges(http, { changes: batch.map(toPushChange), cursor }, signal);

    const resultsById = new Map(results.map((result) => [result.id, result]));
    const changeResults = batch.map((change): ChangeResult => {
      const result = resultsById.get(change.id);
      if (!result) throw new ApiError('unexpected_response', 200);
      return { change, result };
    });
    runTransaction(context, () => applyResults(context, changeResults)).forEach(notify);
  }
}
