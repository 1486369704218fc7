/** Applies pushed changes. Of the field rules, it checks only sampling, level and references. */
import type { User } from '@/domain/entities';

import { FakeError, type FakeState, PARENT_FIELDS, type Schemas, type StoredRecord } from './state';

type Change = Schemas['Change'];
type ChangeResult = Schemas['ChangeResult'];
type Outcome = Omit<ChangeResult, 'id' | 'record' | 'isDeleted'> & { includesRecord: boolean };

const STATUS_BY_HTTP_STATUS: Record<number, ChangeResult['status']> = {
  403: 'forbidden',
  409: 'conflict',
  422: 'invalid',
};

export class FakePush {
  private readonly outcomes = new Map<string, Outcome>();

  constructor(private readonly state: FakeState) {}

  push(user: User, changes: Change[]): ChangeResult[] {
    const outcomes = changes.map((change) => {
      const key = `${user.id}:${change.id}`;
      const outcome = this.outcomes.get(key) ?? this.computeOutcome(user, change, changes);
      this.outcomes.set(key, outcome);
      return { change, outcome };
    });
    return outcomes.map(({ change, outcome: { includesRecord, ...result } }) => {
      const stored = this.state.getRecord(change.entity, change.entityId);
      const record = includesRecord && stored && this.state.readRecord(user, stored);
      const attachment = record && {
        record,
        ...(this.state.isHidden(stored) && { isDeleted: true }),
      };
      return { id: change.id, ...result, ...attachment } as ChangeResult;
    });
  }

  private computeOutcome(user: User, change: Change, batch: Change[]): Outcome {
    const existing = this.state.getRecord(change.entity, change.entityId);
    try {
      const stored = this.applyChange(user, change, existing, batch);
      this.state.putRecord(stored);
      const isRenumbered =
        change.op === 'create' && stored.record.partNumber !== change.payload?.partNumber;
      const isArchive = change.entity === 'project' && change.op === 'delete';
      const includesRecord =
        isRenumbered || isArchive || change.op === 'restore' || change.entity === 'reportFile';
      return { status: 'applied', version: stored.record.version, includesRecord };
    } catch (error) {
      if (!(error instanceof FakeError)) throw error;
      const status = STATUS_BY_HTTP_STATUS[error.status] ?? 'invalid';
      const version = status === 'conflict' ? existing?.record.version : undefined;
      return { status, version, error: error.toJson(), includesRecord: true };
    }
  }

  private applyChange(
    user: User,
    change: Change,
    existing: StoredRecord | undefined,
    batch: Change[],
  ): StoredRecord {
    const stored =
      existing ?? (change.op === 'create' ? this.buildRecord(user, change) : undefined);
    if (!stored || !this.canWrite(user, change, stored)) throw new FakeError(403, 'forbidden');
    const isRemoved = stored.isDeleted || Boolean(stored.record.archivedAt);
    const isBareRestore = change.op === 'restore' && Object.keys(change.payload ?? {}).length === 0;
    if (isRemoved ? change.op === 'delete' : isBareRestore) return stored;

    if (change.op === 'create' && existing && !existing.isDeleted)
      throw new FakeError(409, 'already_exists');
    const hasChildren = ['client', 'part', 'drawing'].includes(change.entity);
    if (stored.isDeleted && (change.op === 'update' || (change.op === 'create' && hasChildren))) {
      throw new FakeError(409, 'record_deleted');
    }
    if (change.op !== 'delete') this.checkParentsLive(stored);
    if (change.op !== 'create' && !isBareRestore && change.baseVersion !== stored.record.version) {
      throw new FakeError(409, 'version_conflict');
    }

    const now = new Date().toISOString();
    const metadata = { version: stored.record.version + 1, updatedAt: now, updatedBy: user.id };
    const next: StoredRecord = {
      ...stored,
      isDeleted: false,
      record: { ...stored.record, ...metadata },
    };
    if (change.op === 'delete') return this.deleteRecord(change, next);
    Object.assign(next.record, change.payload);
    if (change.op === 'restore' && change.entity === 'project') next.record.archivedAt = null;
    this.validate(next, stored);
    if (!existing) this.assignNumbers(next, batch);
    return next;
  }

  private buildRecord(user: User, { entity, entityId, payload }: Change): StoredRecord {
    const ownerCompanyId = this.state.getOwnerCompanyId(user.companyId);
    const now = new Date().toISOString();
    const record = {
      ...payload,
      ...(entity === 'client' && { companyId: ownerCompanyId }),
      ...(entity === 'project' && { companyId: ownerCompanyId, archivedAt: null }),
      ...(entity === 'reportFile' && { uploadedBy: user.id }),
      id: entityId,
      version: 0,
      createdAt: now,
      createdBy: user.id,
      updatedAt: now,
      updatedBy: user.id,
    };
    return { entity, ownerCompanyId, record, isDeleted: false };
  }

  private canWrite(
    user: User,
    { op }: Change,
    { entity, ownerCompanyId, record }: StoredRecord,
  ): boolean {
    const isMember = user.role !== 'partner';
    const isEdit = op === 'create' || op === 'update';
    if (ownerCompanyId !== this.state.getOwnerCompanyId(user.companyId)) return false;
    if (entity === 'client') return isMember;
    if (entity === 'project') return isEdit ? isMember : user.role === 'admin';
    if (!this.state.canWriteToProject(user, record.projectId)) return false;
    if (entity === 'govReport') return isMember && isEdit;
    if (entity === 'reportFile') return op === 'create' && (isMember || record.kind === 'exchange');
    const isPlanDelete = op === 'delete' && (entity === 'part' || entity === 'drawing');
    return isMember || !isPlanDelete || record.createdBy === user.id;
  }

  private checkParentsLive(stored: StoredRecord): void {
    const deletedParents = this.state
      .listParents(stored)
      .filter((parent) => parent.isDeleted)
      .map(({ entity, record }) => ({ entity, id: record.id }));
    if (deletedParents.length > 0) throw new FakeError(409, 'parent_deleted', { deletedParents });
  }

  private deleteRecord(change: Change, stored: StoredRecord): StoredRecord {
    if (change.entity === 'project') {
      return { ...stored, record: { ...stored.record, archivedAt: stored.record.updatedAt } };
    }
    const childIds = this.state
      .listRecords()
      .filter((child) =>
        this.state.listParents(child).some(({ record }) => record.id === change.entityId),
      )
      .filter((child) => !this.state.isHidden(child))
      .map(({ record }) => record.id);
    if (change.entity === 'client' && childIds.length > 0)
      throw new FakeError(422, 'client_in_use');
    const seenChildIds = (change.payload?.childIds ?? []) as string[];
    if (childIds.some((id) => !seenChildIds.includes(id))) {
      throw new FakeError(409, 'unseen_children', { childIds });
    }
    return { ...stored, isDeleted: true };
  }

  private validate({ entity, ownerCompanyId, record }: StoredRecord, previous: StoredRecord): void {
    const requiresLevel = record.judgement === 'present' || record.judgement === 'deemedPresent';
    const violations = {
      projectId: record.projectId !== previous.record.projectId,
      status: record.status === 'archived',
      sampleCount: record.plannedAction === 'sample' && record.sampleCount === 0,
      level: requiresLevel && record.level === null,
    };
    for (const [field, isViolated] of Object.entries(violations)) {
      if (isViolated) throw new FakeError(422, 'invalid', { fields: { [field]: 'is invalid' } });
    }
    const hasLinkedPart = entity === 'shape' && record.partId !== null;
    const references = {
      ...PARENT_FIELDS[entity],
      ...(hasLinkedPart && { partId: 'part' as const }),
    };
    for (const [field, parentEntity] of Object.entries(references)) {
      const parent = this.state.getRecord(parentEntity, record[field]);
      if (
        parent?.ownerCompanyId !== ownerCompanyId ||
        parent.record.projectId !== record.projectId
      ) {
        throw new FakeError(422, 'invalid_reference', { fields: { [field]: 'is unknown' } });
      }
    }
  }

  private assignNumbers({ entity, record }: StoredRecord, batch: Change[]): void {
    const isInProject = (fields?: Record<string, unknown>): boolean =>
      fields?.projectId === record.projectId;
    const siblings = this.state
      .listRecords(entity)
      .map((stored) => stored.record)
      .filter(isInProject);
    if (entity === 'reportFile') {
      record.version = siblings.filter(({ fileName }) => fileName === record.fileName).length + 1;
    }
    if (entity === 'part' && siblings.some(({ partNumber }) => partNumber === record.partNumber)) {
      const proposals = batch.map(({ payload }) => payload).filter(isInProject);
      const numbers = [...siblings, ...proposals].map((fields) => Number(fields?.partNumber ?? 0));
      record.partNumber = Math.max(...numbers) + 1;
    }
  }
}
