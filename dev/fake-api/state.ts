/** The fake's data and access rules. */
import type { components } from '@/api/schema';
import type { Company, EntityName, RecordMetadata, User } from '@/domain/entities';

export type Schemas = components['schemas'];
export type WireRecord = RecordMetadata & Record<string, unknown>;

export interface StoredRecord {
  entity: EntityName;
  ownerCompanyId: string;
  record: WireRecord;
  isDeleted: boolean;
}

export interface StoredFile {
  projectId: string;
  sha256: string;
  bytes: Uint8Array;
}

/** Thrown to answer a request, or one change of a push, with a coded error. */
export class FakeError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: Partial<Schemas['ChangeError']> = {},
  ) {
    super(code);
  }

  toJson(): Schemas['ChangeError'] {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** The fields that name a parent, whose deletion hides the record. */
export const PARENT_FIELDS: Partial<Record<EntityName, Record<string, EntityName>>> = {
  project: { clientId: 'client' },
  plot: { drawingId: 'drawing', partId: 'part' },
  shape: { drawingId: 'drawing' },
  photo: { partId: 'part' },
};

export class FakeState {
  readonly companies = new Map<string, Company>();
  readonly users = new Map<string, User>();
  readonly files = new Map<string, StoredFile>();
  private readonly records = new Map<string, StoredRecord>();

  getRecord(entity: EntityName, id: unknown): StoredRecord | undefined {
    return this.records.get(`${entity}:${id}`);
  }

  putRecord(stored: StoredRecord): void {
    this.records.set(`${stored.entity}:${stored.record.id}`, stored);
  }

  listRecords(entity?: EntityName): StoredRecord[] {
    return [...this.records.values()].filter((stored) => !entity || stored.entity === entity);
  }

  getOwnerCompanyId(companyId: string): string {
    return this.companies.get(companyId)?.parentCompanyId ?? companyId;
  }

  listParents({ entity, record }: StoredRecord): StoredRecord[] {
    return Object.entries(PARENT_FIELDS[entity] ?? {}).flatMap(
      ([field, parentEntity]) => this.getRecord(parentEntity, record[field]) ?? [],
    );
  }

  isHidden(stored: StoredRecord): boolean {
    return stored.isDeleted || this.listParents(stored).some((parent) => parent.isDeleted);
  }

  canWriteToProject(user: User, projectId: unknown): boolean {
    const project = this.getRecord('project', projectId);
    if (project?.ownerCompanyId !== this.getOwnerCompanyId(user.companyId)) return false;
    const partnerCompanyIds = project.record.partnerCompanyIds as string[];
    return user.role !== 'partner' || partnerCompanyIds.includes(user.companyId);
  }

  canReadProject(user: User, projectId: unknown): boolean {
    const isArchived = Boolean(this.getRecord('project', projectId)?.record.archivedAt);
    return this.canWriteToProject(user, projectId) && !(isArchived && user.role === 'partner');
  }

  listReadableProjects(user: User): WireRecord[] {
    const projects = this.listRecords('project').map(({ record }) => record);
    return projects.filter(({ id }) => this.canReadProject(user, id));
  }

  /** Returns the record as `user` receives it, or undefined when `user` may not read it. */
  readRecord(user: User, { entity, ownerCompanyId, record }: StoredRecord): WireRecord | undefined {
    if (ownerCompanyId !== this.getOwnerCompanyId(user.companyId)) return undefined;
    const isArchived = entity === 'project' && record.archivedAt;
    if (user.role !== 'partner') return isArchived ? { ...record, status: 'archived' } : record;

    if (entity === 'client') {
      const isNamed = this.listReadableProjects(user).some(
        ({ clientId }) => clientId === record.id,
      );
      return isNamed ? { ...record, contactName: null, phone: null, address: null } : undefined;
    }
    if (!this.canReadProject(user, record.projectId ?? record.id)) return undefined;
    if (entity === 'govReport' || record.kind === 'govCsv') return undefined;
    return entity === 'project' ? { ...record, partnerCompanyIds: [user.companyId] } : record;
  }
}
