import type { AxiosInstance } from 'axios';

import type { RepositoryContext } from '@/repositories/context';

/** Something that a cycle did and that the user should know. */
export type SyncNotice =
  | { type: 'renumbered'; numbers: { previous: number; current: number }[] }
  | { type: 'refused'; count: number }
  | { type: 'purged'; projectName: string; notSentCount: number }
  | { type: 'serverRestored'; notSentCount: number }
  | { type: 'conflicts' }
  | { type: 'manualSyncFinished'; outcome: SyncOutcome };

export type SyncOutcome = 'synced' | 'offline' | 'failed' | 'stopped';

/** What the steps of one cycle share. */
export interface Cycle {
  context: RepositoryContext;
  http: AxiosInstance;
  signal: AbortSignal;
  /** The most changes that one push carries. */
  batchSize: number;
  notify(notice: SyncNotice): void;
  /** Removes the project's files that no record names. Never rejects. */
  removeTemporaryFiles(projectId: string): Promise<void>;
}
