import type { Database } from '@/db/database';
import type { Drawing } from '@/domain/entities';
import { compareFloors, compareNaturally } from '@/domain/floors';

import { getLocalFile } from './localFiles';
import { listProjectRecords } from './records';

/** Lists drawings by floor, then by name. Every device gets the same order. */
export function listDrawings(database: Database, projectId: string): Drawing[] {
  return listProjectRecords(database, 'drawing', projectId).sort(
    (first, second) =>
      compareFloors(first.floor, second.floor) ||
      compareNaturally(first.name, second.name) ||
      first.pageIndex - second.pageIndex ||
      first.id.localeCompare(second.id),
  );
}

export function countDrawingContents(
  database: Database,
  drawing: Drawing,
): { plotCount: number; shapeCount: number } {
  const countRecords = (entity: 'plot' | 'shape') =>
    listProjectRecords(database, entity, drawing.projectId).filter(
      (record) => record.drawingId === drawing.id,
    ).length;
  return { plotCount: countRecords('plot'), shapeCount: countRecords('shape') };
}

export function listDrawingFileKeys(drawing: Drawing): string[] {
  return [drawing.thumbnailFileKey, drawing.rasterFileKey, drawing.fileKey];
}

/** Lists the keys of `drawings` whose files are not on the device. */
export function listMissingFileKeys(database: Database, drawings: Drawing[]): string[] {
  const fileKeys = new Set(drawings.flatMap(listDrawingFileKeys));
  return [...fileKeys].filter((fileKey) => !getLocalFile(database, fileKey));
}
