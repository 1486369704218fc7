import { hasStatus } from '@/api/ApiError';

import type { Cycle } from './cycle';
import { pullChanges } from './pull/pullChanges';
import { beginRecovery } from './pull/recovery';
import { pushQueue } from './push/pushQueue';
import { getSyncState } from './syncState';

/** Pushes the queue and then pulls. After a server restore, a full pull comes first. */
export async function exchangeChanges(cycle: Cycle): Promise<void> {
  try {
    await pushAndPull(cycle);
  } catch (error) {
    if (!hasStatus(error, 410)) throw error;
    beginRecovery(cycle.context);
    await pushAndPull(cycle);
  }
}

async function pushAndPull(cycle: Cycle): Promise<void> {
  if (getSyncState(cycle.context.database).isRecovering) await pullChanges(cycle);
  await pushQueue(cycle);
  await pullChanges(cycle);
}
