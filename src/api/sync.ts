import type { AxiosInstance } from 'axios';

import type { PendingChange, SyncedRecord } from '@/domain/changes';
import type { Company, EntityName, User } from '@/domain/entities';

export type PushChange = Pick<
  PendingChange,
  'id' | 'entity' | 'entityId' | 'op' | 'payload' | 'baseVersion'
>;

export interface PushResult {
  id: string;
  status: 'applied' | 'conflict' | 'forbidden' | 'invalid';
  version?: number | null;
  record?: SyncedRecord | null;
  isDeleted?: boolean | null;
  error?: {
    code: string;
    fields?: Record<string, string>;
    deletedParents?: { entity: EntityName; id: string }[];
  } | null;
}

export interface PullPage {
  cursor: string;
  hasMore: boolean;
  records: Partial<Record<EntityName, SyncedRecord[]>> & { user?: User[]; company?: Company[] };
  deletedRecords: { entity: EntityName; id: string }[];
  purgedProjectIds: string[];
}

export async function pushChanges(
  http: AxiosInstance,
  request: { changes: PushChange[]; cursor: string | undefined },
  signal: AbortSignal,
): Promise<PushResult[]> {
  return (await http.post<{ results: PushResult[] }>('/sync/push', request, { signal })).data
    .results;
}

export async function pullPage(
  http: AxiosInstance,
  since: string | undefined,
  signal: AbortSignal,
): Promise<PullPage> {
  return (await http.get<PullPage>('/sync/pull', { params: { since }, signal })).data;
}
