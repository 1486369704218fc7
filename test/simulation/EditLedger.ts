import type { FieldValues } from '@/domain/changes';
import type { EntityName } from '@/domain/entities';

export interface SavedEdit {
  deviceIndex: number;
  entity: EntityName;
  recordId: string;
  field: string;
  /** Unique in the history, so that finding the value means finding this edit. */
  value: unknown;
  /** A user replaced or discarded the value while looking at it. */
  isOverwritten: boolean;
  /** A user deleted the record, or its parent, while looking at it. */
  isDeletionSeen: boolean;
}

/** Records every saved edit and what users knowingly did to it, without using the sync engine. */
export class EditLedger {
  private readonly edits: SavedEdit[] = [];
  private readonly deletedChildIds = new Set<string>();

  /** `seenValue` is what the user's form showed in the field. */
  addEdit(edit: Omit<SavedEdit, 'isOverwritten' | 'isDeletionSeen'>, seenValue: unknown): void {
    for (const earlier of this.listEdits(edit.recordId)) {
      const isKnown = earlier.value === seenValue || earlier.deviceIndex === edit.deviceIndex;
      if (earlier.field === edit.field && isKnown) earlier.isOverwritten = true;
    }
    this.edits.push({ ...edit, isOverwritten: false, isDeletionSeen: false });
  }

  /** The user chose against the `fields` of `rejected` in the conflict list. */
  addRejection(rejected: FieldValues, fields: string[]): void {
    for (const edit of this.listShownEdits(rejected)) {
      if (fields.includes(edit.field)) edit.isOverwritten = true;
    }
  }

  /** The user deleted `record` as shown. Own edits count as seen. */
  addDeletion(deviceIndex: number, record: FieldValues): void {
    for (const edit of this.listEdits(record.id)) {
      edit.isDeletionSeen ||= record[edit.field] === edit.value || edit.deviceIndex === deviceIndex;
    }
  }

  /** The user deleted a parent while knowing of these children. */
  addChildDeletions(childIds: string[]): void {
    childIds.forEach((childId) => this.deletedChildIds.add(childId));
  }

  /** Lists the edits that are neither on the server, nor under Not sent, nor knowingly given up. */
  listLostEdits(
    serverRecords: Map<EntityName, FieldValues[]>,
    notSentPayloads: FieldValues[],
  ): SavedEdit[] {
    return this.edits.filter(
      ({ entity, recordId, field, value, isOverwritten, isDeletionSeen }) => {
        const record = serverRecords.get(entity)?.find(({ id }) => id === recordId);
        if (isOverwritten || record?.[field] === value) return false;
        if (notSentPayloads.some((payload) => payload[field] === value)) return false;
        return !isDeletionSeen && (record !== undefined || !this.deletedChildIds.has(recordId));
      },
    );
  }

  private listEdits(recordId: unknown): SavedEdit[] {
    return this.edits.filter((edit) => edit.recordId === recordId);
  }

  private listShownEdits(record: FieldValues): SavedEdit[] {
    return this.listEdits(record.id).filter(({ field, value }) => record[field] === value);
  }
}
