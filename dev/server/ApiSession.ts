import { createHash, randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { EditableFields, EntityName, RecordByEntity, User } from '@/domain/entities';
import { MAX_PUSH_CHANGE_COUNT } from '@/domain/limits';

export interface Credentials {
  email: string;
  password: string;
}

export interface FileContent {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

interface Change {
  entity: EntityName;
  entityId: string;
  op: 'create' | 'update' | 'delete';
  payload: object;
  baseVersion: number;
}

interface PullPage {
  cursor: string;
  hasMore: boolean;
  records: { [Entity in EntityName]?: RecordByEntity[Entity][] };
  deletedRecords: { entity: EntityName; id: string }[];
  purgedProjectIds: string[];
}

/** A signed-in user who reads and writes through the HTTP API, for demo data and tests. */
export class ApiSession {
  private cursor: string | undefined;
  private readonly recordsByEntity = new Map<string, Map<string, { id: string }>>();

  private constructor(
    readonly http: AxiosInstance,
    readonly user: User,
  ) {}

  static async signIn(http: AxiosInstance, { email, password }: Credentials): Promise<ApiSession> {
    const { data } = await http.post<{ accessToken: string; user: User }>('/auth/login', {
      email,
      password,
    });
    const session = new ApiSession(axios.create(http.defaults), data.user);
    session.http.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`;
    return session;
  }

  async createRecord<Entity extends EntityName>(
    entity: Entity,
    fields: EditableFields<Entity>,
    id: string = randomUUID(),
  ): Promise<RecordByEntity[Entity]> {
    await this.push([{ entity, entityId: id, op: 'create', payload: fields, baseVersion: 0 }]);
    return this.getRecord(entity, id);
  }

  async createRecords<Entity extends EntityName>(
    entity: Entity,
    fieldsList: EditableFields<Entity>[],
  ): Promise<RecordByEntity[Entity][]> {
    const changes = fieldsList.map((payload): Change => ({
      entity,
      entityId: randomUUID(),
      op: 'create',
      payload,
      baseVersion: 0,
    }));
    await this.push(changes);
    await this.pull();
    return changes.map(({ entityId }) => this.getPulledRecord(entity, entityId));
  }

  /** Updates the server's current version of the record. */
  async updateRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
    payload: Partial<EditableFields<Entity>>,
  ): Promise<RecordByEntity[Entity]> {
    const { version } = await this.getRecord(entity, id);
    await this.push([{ entity, entityId: id, op: 'update', payload, baseVersion: version }]);
    return this.getRecord(entity, id);
  }

  async deleteRecord(entity: EntityName, id: string, childIds?: string[]): Promise<void> {
    const { version } = await this.getRecord(entity, id);
    await this.push([
      { entity, entityId: id, op: 'delete', payload: { childIds }, baseVersion: version },
    ]);
  }

  async getRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
  ): Promise<RecordByEntity[Entity]> {
    await this.pull();
    return this.getPulledRecord(entity, id);
  }

  /** Lists the records of `entity` that the server has sent to this user and not deleted. */
  async listRecords<Entity extends EntityName>(entity: Entity): Promise<RecordByEntity[Entity][]> {
    await this.pull();
    return [...this.getRecordsById(entity).values()] as RecordByEntity[Entity][];
  }

  /** Returns the new file key. */
  async uploadFile(projectId: string, { name, mime, bytes }: FileContent): Promise<string> {
    const fileKey = randomUUID();
    const form = new FormData();
    form.append('fileKey', fileKey);
    form.append('projectId', projectId);
    form.append('sha256', createHash('sha256').update(bytes).digest('hex'));
    form.append('file', new File([new Uint8Array(bytes)], name, { type: mime }));
    await this.http.post('/files', form);
    return fileKey;
  }

  async downloadFile(fileKey: string): Promise<Buffer> {
    const { data } = await this.http.get<ArrayBuffer>(`/files/${fileKey}`, {
      responseType: 'arraybuffer',
    });
    return Buffer.from(data);
  }

  private async push(changes: Change[]): Promise<void> {
    for (let start = 0; start < changes.length; start += MAX_PUSH_CHANGE_COUNT) {
      const batch = changes.slice(start, start + MAX_PUSH_CHANGE_COUNT);
      const { data } = await this.http.post<{ results: { status: string }[] }>('/sync/push', {
        changes: batch.map((change) => ({ id: randomUUID(), ...change })),
      });
      const refusal = data.results.find(({ status }) => status !== 'applied');
      if (refusal)
        throw new Error(`A ${batch[0]?.entity} change was refused: ${JSON.stringify(refusal)}`);
    }
  }

  private async pull(): Promise<void> {
    const { data } = await this.http.get<PullPage>('/sync/pull', {
      params: { since: this.cursor },
    });
    for (const [entity, records] of Object.entries(data.records)) {
      for (const record of records) this.getRecordsById(entity).set(record.id, record);
    }
    for (const { entity, id } of data.deletedRecords) this.getRecordsById(entity).delete(id);
    for (const id of data.purgedProjectIds) this.getRecordsById('project').delete(id);
    this.cursor = data.cursor;
    if (data.hasMore) await this.pull();
  }

  private getRecordsById(entity: string): Map<string, { id: string }> {
    const recordsById = this.recordsByEntity.get(entity) ?? new Map();
    this.recordsByEntity.set(entity, recordsById);
    return recordsById;
  }

  private getPulledRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
  ): RecordByEntity[Entity] {
    const record = this.getRecordsById(entity).get(id);
    if (!record) throw new Error(`The server has sent no ${entity} with id ${id}`);
    return record as RecordByEntity[Entity];
  }
}
