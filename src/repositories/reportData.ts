import type { Database } from '@/db/database';
import type { Project } from '@/domain/entities';
import type { ProjectRecords, ReportModel } from '@/reports/reportModel';

import type { TableName } from './context';
import { listCompanies, listUsers } from './directory';
import { listDrawings } from './drawings';
import { listLocalFiles } from './localFiles';
import { listParts } from './parts';
import { countUnplottedParts } from './plots';
import { getProjectProgress } from './projects';
import { getRecord, listProjectRecords } from './records';

/** The tables that `loadProjectRecords` reads. */
export const PROJECT_RECORD_TABLES: readonly TableName[] = [
  'client',
  'company',
  'user',
  'part',
  'drawing',
  'plot',
  'shape',
  'photo',
  'sample',
];

export function loadProjectRecords(database: Database, project: Project): ProjectRecords {
  return {
    project,
    client: getRecord(database, 'client', project.clientId),
    companyName: listCompanies(database).find(({ id }) => id === project.companyId)?.name,
    users: listUsers(database),
    parts: listParts(database, project.id),
    drawings: listDrawings(database, project.id),
    plots: listProjectRecords(database, 'plot', project.id),
    shapes: listProjectRecords(database, 'shape', project.id),
    photos: listProjectRecords(database, 'photo', project.id),
    samples: listProjectRecords(database, 'sample', project.id),
  };
}

export interface OpenPartCounts {
  unsurveyedCount: number;
  unplottedCount: number;
}

export function countOpenParts(database: Database, projectId: string): OpenPartCounts {
  const { partCount, surveyedCount } = getProjectProgress(database, projectId);
  return {
    unsurveyedCount: partCount - surveyedCount,
    unplottedCount: countUnplottedParts(database, projectId),
  };
}

/** Counts the images of `model` that are not on this device. */
export function countRemoteImages(
  database: Database,
  model: ReportModel,
): { drawingCount: number; photoCount: number } {
  const localKeys = new Set(
    listLocalFiles(database, model.project.id).map(({ fileKey }) => fileKey),
  );
  return {
    drawingCount: model.maps.filter(({ drawing }) => !localKeys.has(drawing.rasterFileKey)).length,
    photoCount: model.photos.filter(({ photo }) => !localKeys.has(photo.thumbnailFileKey)).length,
  };
}
