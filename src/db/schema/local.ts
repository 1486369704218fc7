/** Tables that describe this device and are never synced. */
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  ConflictDetails,
  FieldValues,
  NotSentReason,
  Operation,
  PendingChange,
  RecordSubject,
  SyncedRecord,
} from '../../domain/changes';
import type { EntityName } from '../../domain/entities';

const recordKeyColumns = {
  entity: text().$type<EntityName>().notNull(),
  entityId: text().notNull(),
};

const editColumns = {
  sequence: integer().primaryKey({ autoIncrement: true }),
  ...recordKeyColumns,
  projectId: text(),
  op: text().$type<Operation>().notNull(),
  payload: text({ mode: 'json' }).$type<FieldValues>().notNull(),
  baseVersion: integer().notNull(),
  editedAt: text().notNull(),
};

export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    ...editColumns,
    id: text().notNull(),
    state: text().$type<PendingChange['state']>().notNull(),
    conflict: text({ mode: 'json' }).$type<ConflictDetails>(),
  },
  (table) => [index('pending_changes_record').on(table.entityId, table.entity)],
);

/** The newest server state of each record that the user has changed or hidden on this device. */
export const baseRecords = sqliteTable(
  'base_records',
  {
    ...recordKeyColumns,
    projectId: text(),
    /** Its version is 0 while the server has not accepted the record. */
    record: text({ mode: 'json' }).$type<SyncedRecord>().notNull(),
    isDeleted: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.entityId] })],
);

/** The latest unbroken range of a record's versions that this device created. */
export const ownVersions = sqliteTable(
  'own_versions',
  {
    ...recordKeyColumns,
    projectId: text(),
    baseVersion: integer().notNull(),
    version: integer().notNull(),
    isDeleted: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.entityId] })],
);

export const notSentEntries = sqliteTable('not_sent_entries', {
  ...editColumns,
  reason: text().$type<NotSentReason>().notNull(),
  errorCode: text(),
  invalidFields: text({ mode: 'json' }).$type<string[]>().notNull(),
  subject: text({ mode: 'json' }).$type<RecordSubject>().notNull(),
});

/** The records that the server has not sent again since it was restored from a backup. */
export const unverifiedRecords = sqliteTable('unverified_records', recordKeyColumns, (table) => [
  primaryKey({ columns: [table.entity, table.entityId] }),
]);

/** One row for each file that is on the device. */
export const localFiles = sqliteTable(
  'local_files',
  {
    fileKey: text().primaryKey(),
    projectId: text().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    /** `waiting` lasts until the server accepts a record that names the file. */
    state: text({ enum: ['waiting', 'pending', 'failed', 'uploaded'] }).notNull(),
    /** The accepted record that made the upload due. Null for a downloaded file. */
    entity: text().$type<EntityName>(),
    entityId: text(),
    failureCount: integer().notNull().default(0),
    errorCode: text(),
    /** True after the user deleted a record that names the file. */
    isDiscarded: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('local_files_state').on(table.state)],
);

/** The highest number among a project's deleted parts. */
export const retiredPartNumbers = sqliteTable('retired_part_numbers', {
  projectId: text().primaryKey(),
  partNumber: integer().notNull(),
});

export const localValues = sqliteTable(
  'local_values',
  {
    scope: text({ enum: ['draft', 'preference', 'syncState'] }).notNull(),
    key: text().notNull(),
    value: text({ mode: 'json' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.scope, table.key] })],
);
