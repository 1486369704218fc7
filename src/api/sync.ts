import type { AxiosInstance } from 'axios';

import type { SyncedRecord } from '@/domain/changes';
import type { Company, RecordByEntity, User } from '@/domain/entities';

import type { components } from './schema';

type Schemas = components['schemas'];

export type PushChange = Schemas['Change'];
export type PushResult = Omit<Schemas['ChangeResult'], 'record'> & { record?: SyncedRecord };
export type PullPage = Schemas['PullResponse'];

type DeviceRecords = RecordByEntity & { company: Company; user: User };
type DeviceLists = { [Name in keyof DeviceRecords]: DeviceRecords[Name][] };
type AssertAssignable<Source extends Target, Target> = Source;

/** Fails the type check when the server's records and `domain/entities.ts` differ either way. */
export type RecordContract = [
  AssertAssignable<PullPage['records'], DeviceLists>,
  AssertAssignable<DeviceLists, PullPage['records']>,
];

export async function pushChanges(
  http: AxiosInstance,
  request: Schemas['PushRequest'],
  signal: AbortSignal,
): Promise<PushResult[]> {
  const response = await http.post<{ results: PushResult[] }>('/sync/push', request, { signal });
  return response.data.results;
}

export async function pullPage(
  http: AxiosInstance,
  since: string | undefined,
  signal: AbortSignal,
): Promise<PullPage> {
  return (await http.get<PullPage>('/sync/pull', { params: { since }, signal })).data;
}
