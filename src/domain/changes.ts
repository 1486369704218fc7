import type { EntityName, Instant, Part, RecordMetadata } from './entities';

export type Operation = 'create' | 'update' | 'delete' | 'restore';

export type FieldValues = Record<string, unknown>;

/** A record of any entity, for code that treats all entities alike. */
export type SyncedRecord = RecordMetadata & FieldValues;

export interface RecordKey {
  entity: EntityName;
  entityId: string;
}

/** What the user did to one record. */
export interface Edit {
  op: Operation;
  payload: FieldValues;
  baseVersion: number;
}

export interface PendingChange extends RecordKey, Edit {
  /** The position in the queue. */
  sequence: number;
  id: string;
  projectId: string | null;
  /** A `sent` change may have reached the server, so it is immutable until its result arrives. */
  state: 'queued' | 'sent' | 'conflict';
  /** Set while `state` is `conflict`. */
  conflict: ConflictDetails | null;
  editedAt: Instant;
}

/** Identifies a record to the user, also after the record has left the device. */
export interface RecordSubject {
  projectName: string | null;
  /** The record's own name, or that of its drawing. */
  name: string | null;
  part: Pick<Part, 'partNumber' | 'floor' | 'room' | 'location' | 'materialCategory'> | null;
}

export interface ConflictDetails {
  kind: 'edited' | 'deleted' | 'parentDeleted' | 'unseenChildren';
  deletedParents: RecordKey[];
  subject: RecordSubject;
}

export type NotSentReason = 'forbidden' | 'invalid' | 'parentRefused' | 'purged' | 'serverRestored';

export interface NotSentEntry extends RecordKey, Edit {
  sequence: number;
  projectId: string | null;
  reason: NotSentReason;
  /** The server's error code and the fields that it named. */
  errorCode: string | null;
  invalidFields: string[];
  subject: RecordSubject;
  editedAt: Instant;
}

export function formatRecordKey({ entity, entityId }: RecordKey): string {
  return `${entity}:${entityId}`;
}

/** Compares JSON values structurally, ignoring the order of object keys. */
export function isEqualValue(left: unknown, right: unknown): boolean {
  if (typeof left !== 'object' || typeof right !== 'object' || !left || !right) {
    return left === right;
  }
  const leftEntries = Object.entries(left);
  return (
    leftEntries.length === Object.keys(right).length &&
    leftEntries.every(([key, value]) => isEqualValue(value, (right as FieldValues)[key]))
  );
}

export function pickFields(values: FieldValues, fields: readonly string[]): FieldValues {
  const picked: FieldValues = {};
  for (const field of fields) {
    if (values[field] !== undefined) picked[field] = values[field];
  }
  return picked;
}
