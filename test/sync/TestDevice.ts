import type { Session } from '@/api/auth';
import type { Database } from '@/db/database';
import type { EditableFields, EntityName, Part, Photo, RecordByEntity } from '@/domain/entities';
import { listConflicts, type Conflict } from '@/repositories/conflicts';
import type { RepositoryContext } from '@/repositories/context';
import { createRecord, getRecord, runTransaction, updateRecord } from '@/repositories/records';
import type { SyncStatus } from '@/store/syncStatusStore';
import type { AccountRuntime } from '@/sync/accountRuntime';
import type { SyncNotice, SyncOutcome } from '@/sync/cycle';
import { openAccount } from '@/sync/openAccount';

import { buildFields } from '../factories';
import type { FakeServices } from '../fakes/createFakeServices';

/** One account on one device: the real sync engine over sql.js and in-memory files. */
export class TestDevice {
  readonly notices: SyncNotice[] = [];
  runtime!: AccountRuntime;

  constructor(
    readonly services: FakeServices,
    private session: Session,
  ) {}

  get context(): RepositoryContext {
    return this.runtime.context;
  }

  get database(): Database {
    return this.context.database;
  }

  get status(): SyncStatus {
    return this.runtime.status.getState();
  }

  /** No cycle runs by itself until `runtime.sync.start()`. */
  async open(): Promise<void> {
    this.runtime = await openAccount(this.services, this.session, {
      onTokensRenewed: async (tokens) => void (this.session = { ...this.session, ...tokens }),
      onSessionExpired: () => {},
    });
    this.runtime.sync.subscribeToNotices((notice) => this.notices.push(notice));
  }

  /** Keeps only what is in the database and the files. */
  async restart(): Promise<void> {
    await this.runtime.close();
    await this.open();
  }

  /** Runs one cycle and the uploads that it makes due. */
  async sync(): Promise<SyncOutcome> {
    const outcome = await this.runtime.sync.runCycle();
    if (outcome === 'synced') await this.runtime.fileTransfers.uploads.run();
    return outcome;
  }

  getRecord<Entity extends EntityName>(entity: Entity, id: string): RecordByEntity[Entity] {
    const record = getRecord(this.database, entity, id);
    if (!record) throw new Error(`The device has no ${entity} with id ${id}`);
    return record;
  }

  hasRecord(entity: EntityName, id: string): boolean {
    return getRecord(this.database, entity, id) !== undefined;
  }

  /** Opens the record as it is now and saves `values`. */
  edit<Entity extends EntityName>(
    entity: Entity,
    id: string,
    values: Partial<EditableFields<Entity>>,
  ): RecordByEntity[Entity] {
    return updateRecord(this.context, entity, this.getRecord(entity, id), values);
  }

  /** Saves a photo whose two files each contain their own file key. */
  async takePhoto({ id: partId, projectId }: Pick<Part, 'id' | 'projectId'>): Promise<Photo> {
    const { fileTransfers } = this.runtime;
    const fields = buildFields('photo', { projectId, partId });
    const fileKeys = [fields.fileKey, fields.thumbnailFileKey];
    for (const fileKey of fileKeys) {
      await this.services.files.writeBytes(fileTransfers.getPath(fileKey), Buffer.from(fileKey));
    }
    return runTransaction(this.context, () => {
      for (const fileKey of fileKeys) {
        fileTransfers.registerUpload({
          fileKey,
          projectId,
          fileName: '写真.jpg',
          mime: 'image/jpeg',
        });
      }
      return createRecord(this.context, 'photo', fields);
    });
  }

  hasFile(fileKey: string): boolean {
    return this.services.files.listPaths(this.runtime.fileTransfers.getPath(fileKey)).length > 0;
  }

  listConflicts(): Conflict[] {
    return listConflicts(this.context);
  }
}
