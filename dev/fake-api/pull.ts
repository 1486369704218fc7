/** Serves pulls. A cursor names a snapshot of what its user could read, and a page is a diff. */
import { randomUUID } from 'node:crypto';

import type { EntityName, User } from '@/domain/entities';

import { FakeError, type FakeState, type Schemas } from './state';

type PulledEntity = EntityName | 'company' | 'user';

interface VisibleRecord {
  entity: PulledEntity;
  record: { id: string };
  isDeleted: boolean;
}

interface Snapshot {
  projectIds: string[];
  serializedRecords: Set<string>;
}

function createEmptyRecords(): Record<PulledEntity, object[]> {
  return {
    company: [],
    user: [],
    client: [],
    project: [],
    part: [],
    drawing: [],
    plot: [],
    shape: [],
    photo: [],
    govReport: [],
    reportFile: [],
    sample: [],
  };
}

export class FakePull {
  private readonly snapshots = new Map<string, Snapshot>();

  constructor(private readonly state: FakeState) {}

  advanceEpoch(): void {
    this.snapshots.clear();
  }

  resolveCursor(cursor: string | null | undefined): Snapshot {
    if (!cursor) return { projectIds: [], serializedRecords: new Set() };
    const snapshot = this.snapshots.get(cursor);
    if (!snapshot) throw new FakeError(410, 'epoch_mismatch');
    return snapshot;
  }

  pull(user: User, since: string | undefined): Schemas['PullResponse'] {
    const previous = this.resolveCursor(since);
    const projectIds = this.state.listReadableProjects(user).map(({ id }) => id);
    const records = createEmptyRecords();
    const deletedRecords: Schemas['RecordKey'][] = [];
    const serializedRecords = new Set<string>();
    for (const visible of [...this.listAccounts(user, projectIds), ...this.listRecords(user)]) {
      const serializedRecord = JSON.stringify(visible);
      serializedRecords.add(serializedRecord);
      if (previous.serializedRecords.has(serializedRecord)) continue;
      const { entity, record, isDeleted } = visible;
      if (isDeleted) deletedRecords.push({ entity: entity as EntityName, id: record.id });
      else records[entity].push(record);
    }

    const cursor = randomUUID();
    this.snapshots.set(cursor, { projectIds, serializedRecords });
    return {
      cursor,
      hasMore: false,
      records: records as Schemas['RecordsByEntity'],
      deletedRecords,
      purgedProjectIds: previous.projectIds.filter((id) => !projectIds.includes(id)),
    };
  }

  private listAccounts(user: User, projectIds: string[]): VisibleRecord[] {
    const ownerCompanyId = this.state.getOwnerCompanyId(user.companyId);
    const isPartner = user.role === 'partner';
    const companies = [...this.state.companies.values()].filter(({ id }) =>
      isPartner
        ? id === user.companyId || id === ownerCompanyId
        : this.state.getOwnerCompanyId(id) === ownerCompanyId,
    );
    const companyIds =
      isPartner && projectIds.length === 0 ? [user.companyId] : companies.map(({ id }) => id);
    const users = [...this.state.users.values()]
      .filter(({ companyId }) => companyIds.includes(companyId))
      .map((record) => (isPartner ? { ...record, email: null } : record));
    return [
      ...companies.map((record) => ({ entity: 'company' as const, record, isDeleted: false })),
      ...users.map((record) => ({ entity: 'user' as const, record, isDeleted: false })),
    ];
  }

  private listRecords(user: User): VisibleRecord[] {
    return this.state.listRecords().flatMap((stored) => {
      const record = this.state.readRecord(user, stored);
      return record
        ? { entity: stored.entity, record, isDeleted: this.state.isHidden(stored) }
        : [];
    });
  }
}
