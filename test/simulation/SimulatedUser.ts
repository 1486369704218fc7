import { v5 as createNamedId } from 'uuid';

import type { FieldValues, SyncedRecord } from '@/domain/changes';
import type { EntityName, Part, RecordByEntity } from '@/domain/entities';
import { keepMine, keepServer } from '@/repositories/conflicts';
import { canResend, listNotSentEntries, resendEntry } from '@/repositories/notSent';
import { getNextPartNumber } from '@/repositories/partNumbers';
import { createRecord, deleteRecord, updateRecord } from '@/repositories/records';
import { listChildKeys, listRows } from '@/repositories/replica/rows';

import { buildFields } from '../factories';
import type { UserAction } from './actions';
import type { EditLedger } from './EditLedger';
import type { SimulatedDevice } from './SimulatedDevice';

/** The fields into which users write unique values. */
const TRACKED_FIELDS: Partial<Record<EntityName, string[]>> = {
  project: ['name', 'siteAddress'],
  part: ['notes', 'materialName'],
  drawing: ['name', 'floor'],
  plot: ['x'],
  shape: ['text'],
  sample: ['labName', 'method'],
  govReport: ['permitNo', 'surveyorName'],
};

export interface Scenario {
  projectId: string;
  partnerCompanyId: string;
  ledger: EditLedger;
  /** Returns a number that no earlier call returned. */
  createSerial(): number;
}

function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Performs actions through the repositories, as the screens do, and reports them to the ledger. */
export class SimulatedUser {
  constructor(
    private readonly device: SimulatedDevice,
    private readonly deviceIndex: number,
    private readonly scenario: Scenario,
  ) {}

  async perform(action: UserAction): Promise<void> {
    const { device } = this;
    if (!device.hasRecord('project', this.scenario.projectId)) return;
    switch (action.type) {
      case 'create':
        return this.create(action.entity, action.index);
      case 'edit':
        return this.save(
          action.entity,
          this.selectRecord(action.entity, action.index),
          action.index,
        );
      case 'delete':
        return this.delete(action.entity, action.index);
      case 'openForm': {
        const record = this.selectRecord(action.entity, action.index);
        device.openForm = record ? { entity: action.entity, record } : null;
        return;
      }
      case 'saveForm':
        if (device.openForm)
          this.save(device.openForm.entity, device.openForm.record, action.index);
        device.openForm = null;
        return;
      case 'resend':
        return this.resend(action.index);
      case 'togglePartner':
        return this.togglePartner();
      default:
        return this.resolveConflict(action.type, action.index);
    }
  }

  resolveConflict(choice: 'keepMine' | 'keepServer', index: number): void {
    const { ledger } = this.scenario;
    const conflict = selectItem(this.device.listConflicts(), index);
    if (!conflict) return;
    const { mine, server, differingFields } = conflict;
    if (choice === 'keepServer') {
      ledger.addRejection(mine, server ? differingFields : Object.keys(mine));
      keepServer(this.device.context, conflict);
      return;
    }
    if (server) ledger.addRejection(server, differingFields);
    if (server && conflict.isDeletion) ledger.addDeletion(this.deviceIndex, server);
    ledger.addChildDeletions(conflict.unseenChildren.map(({ entityId }) => entityId));
    keepMine(this.device.context, conflict);
  }

  private selectRecord(entity: EntityName, index: number): SyncedRecord | undefined {
    const field = entity === 'project' ? 'id' : 'projectId';
    const records = listRows(this.device.database, entity, field, this.scenario.projectId);
    const getSortKey = (record: SyncedRecord): string =>
      String(entity === 'sample' ? record.sampleId : record.id);
    return selectItem(
      records.sort((left, right) => getSortKey(left).localeCompare(getSortKey(right))),
      index,
    );
  }

  private createValue(field: string): unknown {
    const serial = this.scenario.createSerial();
    return field === 'x' ? serial / 100_000 : `value-${serial}`;
  }

  private track(entity: EntityName, record: FieldValues, field: string, seenValue?: unknown): void {
    const edit = { entity, recordId: String(record.id), field, value: record[field] };
    this.scenario.ledger.addEdit({ ...edit, deviceIndex: this.deviceIndex }, seenValue);
  }

  private async create(entity: EntityName, index: number): Promise<void> {
    const { projectId } = this.scenario;
    const { context, database } = this.device;
    const part = this.selectRecord('part', index) as Part | undefined;
    const drawingId = this.selectRecord('drawing', index)?.id;
    if (entity === 'photo') {
      if (part) this.track(entity, { ...(await this.device.takePhoto(part)) }, 'fileKey');
      return;
    }

    const sampleId = `S-${index % 2}`;
    const ids: Partial<Record<EntityName, string>> = {
      govReport: projectId,
      sample: createNamedId(sampleId, projectId),
    };
    const fieldsByEntity: Partial<Record<EntityName, FieldValues>> = {
      part: { partNumber: getNextPartNumber(database, projectId) },
      plot: { partId: part?.id, drawingId },
      shape: { drawingId, partId: part?.id ?? null, kind: 'text', points: [[0.5, 0.5]] },
      sample: { sampleId },
    };
    const fields = fieldsByEntity[entity] ?? {};
    const id = ids[entity] ?? context.createId();
    if (Object.values(fields).includes(undefined) || this.device.hasRecord(entity, id)) return;

    const [field = ''] = TRACKED_FIELDS[entity] ?? [];
    const values = buildFields(entity, { ...fields, projectId, [field]: this.createValue(field) });
    this.track(entity, { ...createRecord(context, entity, values, id) }, field);
  }

  private save(entity: EntityName, opened: SyncedRecord | undefined, index: number): void {
    const field = selectItem(TRACKED_FIELDS[entity] ?? [], Math.floor(index / 2));
    if (!opened || !field) return;
    const record = opened as unknown as RecordByEntity[EntityName];
    const saved = updateRecord(this.device.context, entity, record, {
      [field]: this.createValue(field),
    });
    this.track(entity, { ...saved }, field, opened[field]);
  }

  private delete(entity: EntityName, index: number): void {
    const record = this.selectRecord(entity, index);
    if (!record) return;
    const childKeys = listChildKeys(this.device.database, { entity, entityId: record.id });
    this.scenario.ledger.addDeletion(this.deviceIndex, record);
    this.scenario.ledger.addChildDeletions(childKeys.map(({ entityId }) => entityId));
    deleteRecord(this.device.context, entity, record as unknown as RecordByEntity[EntityName]);
  }

  private resend(index: number): void {
    const { context, database } = this.device;
    const entry = selectItem(listNotSentEntries(database), index);
    if (!entry || !canResend(database, entry)) return;
    if (entry.op === 'delete') {
      this.scenario.ledger.addDeletion(this.deviceIndex, { id: entry.entityId });
    }
    resendEntry(context, entry);
    // Resending writes the shown values again, also over this user's later ones.
    for (const field of TRACKED_FIELDS[entry.entity] ?? []) {
      if (entry.payload[field])
        this.track(entry.entity, { ...entry.payload, id: entry.entityId }, field);
    }
  }

  private togglePartner(): void {
    const { projectId, partnerCompanyId } = this.scenario;
    const isAssigned = this.device.getRecord('project', projectId).partnerCompanyIds.length > 0;
    this.device.edit('project', projectId, {
      partnerCompanyIds: isAssigned ? [] : [partnerCompanyId],
    });
  }
}
