import { pullPage } from '@/api/sync';
import { runTransaction } from '@/repositories/context';

import type { Cycle } from '../cycle';
import { getSyncState } from '../syncState';
import { applyPage } from './applyPage';

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Pulls until the server has no more. Each page commits with its cursor. */
export async function pullChanges({
  context,
  http,
  signal,
  notify,
  removeTemporaryFiles,
}: Cycle): Promise<void> {
  let page = await pullPage(http, getSyncState(context.database).cursor, signal);

  async function storePage(): Promise<void> {
    // The files go before the cursor advances, so that an interrupted removal is repeated.
    for (const projectId of page.purgedProjectIds) await removeTemporaryFiles(projectId);
    runTransaction(context, () => applyPage(context, page)).forEach(notify);
  }

  while (page.hasMore) {
    // The next page downloads while this one is stored. The yield lets its request leave.
    const [stored, fetched] = await Promise.allSettled([
      yieldToEventLoop().then(storePage),
      pullPage(http, page.cursor, signal),
    ]);
    if (stored.status === 'rejected') throw stored.reason;
    if (fetched.status === 'rejected') throw fetched.reason;
    page = fetched.value;
  }
  await storePage();
}
