import { randomUUID } from 'node:crypto';

import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import type { components } from '@/api/schema';
import type { EditableFields, EntityName } from '@/domain/entities';

import type { Account, Provisioner } from '../../dev/server/Provisioner';
import { buildFields } from '../factories';

type Schemas = components['schemas'];
type Change = Schemas['Change'];

export type GetProvisioner = () => Provisioner;

/** Resolves with the response, whatever its status. */
export function sendRequest(account: Account, config: AxiosRequestConfig): Promise<AxiosResponse> {
  return account.api.http.request({ ...config, validateStatus: null });
}

export function buildChange(
  op: Change['op'],
  entity: EntityName,
  record: { id: string; version: number },
  payload: object = {},
): Change {
  return {
    id: randomUUID(),
    entity,
    entityId: record.id,
    op,
    payload: { ...payload },
    baseVersion: record.version,
  };
}

export function buildCreate<Entity extends EntityName>(
  entity: Entity,
  fields: Partial<EditableFields<Entity>>,
  id: string = randomUUID(),
): Change {
  return buildChange('create', entity, { id, version: 0 }, buildFields(entity, fields));
}

export async function pushChanges(
  account: Account,
  ...changes: Change[]
): Promise<Schemas['ChangeResult'][]> {
  const response = await account.api.http.post<Schemas['PushResponse']>('/sync/push', { changes });
  return response.data.results;
}

export async function pullPage(account: Account, since?: string): Promise<Schemas['PullResponse']> {
  const response = await account.api.http.get<Schemas['PullResponse']>('/sync/pull', {
    params: { since },
  });
  return response.data;
}
