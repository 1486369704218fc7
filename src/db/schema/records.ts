/**
 * The synced records, with this device's unsent edits applied. The tables have no foreign keys,
 * because a pull can deliver a child one page before its parent.
 */
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  EVIDENCE_TYPES,
  JUDGEMENTS,
  PLANNED_ACTIONS,
  PROJECT_STATUSES,
  QUANTITY_UNITS,
  REPORT_KINDS,
  ROLES,
  SAMPLE_RESULTS,
  SHAPE_KINDS,
  STRUCTURES,
  WORK_TYPES,
  type AsbestosType,
  type BoardText,
  type Level,
  type Point,
} from '../../domain/entities';

const metadataColumns = {
  id: text().primaryKey(),
  version: integer().notNull(),
  createdAt: text().notNull(),
  createdBy: text().notNull(),
  updatedAt: text().notNull(),
  updatedBy: text().notNull(),
};

const projectRecordColumns = { ...metadataColumns, projectId: text().notNull() };

export const companies = sqliteTable('companies', {
  id: text().primaryKey(),
  name: text().notNull(),
  type: text({ enum: ['owner', 'partner'] }).notNull(),
  parentCompanyId: text(),
});

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  companyId: text().notNull(),
  role: text({ enum: ROLES }).notNull(),
  displayName: text().notNull(),
  qualificationNo: text(),
  email: text(),
  isActive: integer({ mode: 'boolean' }).notNull(),
});

export const clients = sqliteTable('clients', {
  ...metadataColumns,
  companyId: text().notNull(),
  name: text().notNull(),
  contactName: text(),
  phone: text(),
  address: text(),
});

export const projects = sqliteTable(
  'projects',
  {
    ...metadataColumns,
    companyId: text().notNull(),
    clientId: text().notNull(),
    name: text().notNull(),
    siteAddress: text().notNull(),
    buildingUse: text().notNull(),
    structure: text({ enum: STRUCTURES }).notNull(),
    floorAreaM2: real().notNull(),
    yearBuilt: integer().notNull(),
    constructionStart: text().notNull(),
    surveyFrom: text().notNull(),
    surveyTo: text(),
    status: text({ enum: PROJECT_STATUSES }).notNull(),
    partnerCompanyIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    archivedAt: text(),
  },
  (table) => [index('projects_client').on(table.clientId)],
);

export const parts = sqliteTable(
  'parts',
  {
    ...projectRecordColumns,
    partNumber: integer().notNull(),
    order: real().notNull(),
    floor: text().notNull(),
    room: text().notNull(),
    location: text().notNull(),
    materialCategory: text().notNull(),
    plannedAction: text({ enum: PLANNED_ACTIONS }).notNull(),
    sampleCount: integer().notNull(),
    judgement: text({ enum: JUDGEMENTS }).notNull(),
    evidence: text({ enum: EVIDENCE_TYPES }),
    level: integer().$type<Level>(),
    materialName: text(),
    sampleId: text(),
    notes: text(),
    inaccessibleReason: text(),
    quantity: real(),
    quantityUnit: text({ enum: QUANTITY_UNITS }),
    surveyedBy: text(),
    surveyedAt: text(),
  },
  // Covers the completion figures of the project list.
  (table) => [index('parts_project_judgement').on(table.projectId, table.judgement)],
);

export const drawings = sqliteTable(
  'drawings',
  {
    ...projectRecordColumns,
    name: text().notNull(),
    floor: text().notNull(),
    fileKey: text().notNull(),
    mime: text().notNull(),
    pageIndex: integer().notNull(),
    rasterFileKey: text().notNull(),
    thumbnailFileKey: text().notNull(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
  },
  (table) => [index('drawings_project').on(table.projectId)],
);

export const plots = sqliteTable(
  'plots',
  {
    ...projectRecordColumns,
    drawingId: text().notNull(),
    partId: text().notNull(),
    x: real().notNull(),
    y: real().notNull(),
  },
  (table) => [
    index('plots_project').on(table.projectId),
    index('plots_drawing').on(table.drawingId),
    index('plots_part').on(table.partId),
  ],
);

export const shapes = sqliteTable(
  'shapes',
  {
    ...projectRecordColumns,
    drawingId: text().notNull(),
    partId: text(),
    kind: text({ enum: SHAPE_KINDS }).notNull(),
    points: text({ mode: 'json' }).$type<Point[]>().notNull(),
    text: text(),
    level: integer().$type<Level>(),
    stroke: text().notNull(),
    fill: text(),
  },
  (table) => [
    index('shapes_project').on(table.projectId),
    index('shapes_drawing').on(table.drawingId),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    ...projectRecordColumns,
    partId: text().notNull(),
    fileKey: text().notNull(),
    thumbnailFileKey: text().notNull(),
    boardShown: integer({ mode: 'boolean' }).notNull(),
    boardText: text({ mode: 'json' }).$type<BoardText>().notNull(),
    takenAt: text().notNull(),
  },
  (table) => [index('photos_project').on(table.projectId), index('photos_part').on(table.partId)],
);

export const govReports = sqliteTable('gov_reports', {
  ...projectRecordColumns,
  permitNo: text(),
  workType: text({ enum: WORK_TYPES }).notNull(),
  contractorName: text().notNull(),
  contractorCorpNo: text().notNull(),
  workStart: text(),
  workEnd: text(),
  surveyorName: text().notNull(),
  surveyorQualNo: text().notNull(),
  extra: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
});

export const reportFiles = sqliteTable(
  'report_files',
  {
    ...projectRecordColumns,
    kind: text({ enum: REPORT_KINDS }).notNull(),
    fileKey: text().notNull(),
    fileName: text().notNull(),
    uploadedBy: text().notNull(),
  },
  (table) => [index('report_files_project').on(table.projectId)],
);

export const samples = sqliteTable(
  'samples',
  {
    ...projectRecordColumns,
    sampleId: text().notNull(),
    result: text({ enum: SAMPLE_RESULTS }).notNull(),
    asbestosTypes: text({ mode: 'json' }).$type<AsbestosType[]>().notNull(),
    method: text(),
    labName: text(),
    analysedOn: text(),
  },
  (table) => [index('samples_project').on(table.projectId)],
);
