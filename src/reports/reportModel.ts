/** The data that all three spreadsheets are built from. */
import type {
  Client,
  Drawing,
  Part,
  Photo,
  Plot,
  Project,
  Sample,
  Shape,
  User,
} from '@/domain/entities';
import { isSameFloor } from '@/domain/floors';
import { groupBy } from '@/domain/groupBy';
import { listFloors } from '@/domain/rooms';

import type { JpegImage } from './files/jpeg';

export const SPREADSHEET_KINDS = ['prelim', 'prelimAlt', 'analysisRequest'] as const;

export type SpreadsheetKind = (typeof SPREADSHEET_KINDS)[number];

/** A workbook is built in memory, so more photos than this can exhaust a phone. */
export const MAX_REPORT_PHOTO_COUNT = 1_500;

export interface ProjectRecords {
  project: Project;
  client: Client | undefined;
  companyName: string | undefined;
  users: User[];
  /** In plan order. */
  parts: Part[];
  drawings: Drawing[];
  plots: Plot[];
  shapes: Shape[];
  photos: Photo[];
  samples: Sample[];
}

export interface ReportScope {
  kind: SpreadsheetKind;
  /** Null covers the whole building. */
  floor: string | null;
  includesPhotos: boolean;
}

export interface LocationMap {
  drawing: Drawing;
  shapes: Shape[];
  /** The part of every marker, by part number, also where it is outside the report's floor. */
  parts: Part[];
}

export interface PartPhoto {
  part: Part;
  photo: Photo;
}

export interface ReportModel extends ReportScope {
  project: Project;
  client: Client | undefined;
  companyName: string | undefined;
  usersById: Map<string, User>;
  /** The parts that the report lists, in plan order. */
  parts: Part[];
  samples: Sample[];
  maps: LocationMap[];
  unplottedCount: number;
  /** In the order of their parts, then oldest first. */
  photos: PartPhoto[];
}

/** Images by the id of their drawing or photo. The report marks each absent one as a gap. */
export type ReportImages = ReadonlyMap<string, JpegImage>;

export function isAwaitingAnalysis(part: Pick<Part, 'judgement' | 'sampleId'>): boolean {
  return part.judgement === 'pendingAnalysis' && part.sampleId !== null;
}

/** Lists the floors that a report can cover, with one spelling of each. */
export function listReportFloors(parts: Part[]): string[] {
  return listFloors(parts).filter(
    (floor, index, floors) => floors.findIndex((other) => isSameFloor(other, floor)) === index,
  );
}

function listMaps(records: ProjectRecords, parts: Part[], floor: string | null): LocationMap[] {
  const partIds = new Set(parts.map(({ id }) => id));
  const partsByNumber = [...records.parts].sort(
    (first, second) => first.partNumber - second.partNumber,
  );
  const plotsByDrawing = groupBy(records.plots, (plot) => plot.drawingId);
  const shapesByDrawing = groupBy(records.shapes, (shape) => shape.drawingId);
  return records.drawings.flatMap((drawing) => {
    const plots = plotsByDrawing.get(drawing.id) ?? [];
    const shapes = shapesByDrawing.get(drawing.id) ?? [];
    const hasShapesInScope =
      shapes.length > 0 && (floor === null || isSameFloor(drawing.floor, floor));
    if (!plots.some((plot) => partIds.has(plot.partId)) && !hasShapesInScope) return [];
    const plottedIds = new Set(plots.map((plot) => plot.partId));
    return [{ drawing, shapes, parts: partsByNumber.filter(({ id }) => plottedIds.has(id)) }];
  });
}

function listPhotos(records: ProjectRecords, parts: Part[]): PartPhoto[] {
  const oldestFirst = [...records.photos].sort(
    (first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt),
  );
  const photosByPart = groupBy(oldestFirst, (photo) => photo.partId);
  return parts.flatMap(
    (part) => photosByPart.get(part.id)?.map((photo) => ({ part, photo })) ?? [],
  );
}

export function createReportModel(records: ProjectRecords, scope: ReportScope): ReportModel {
  const isRequest = scope.kind === 'analysisRequest';
  const parts = records.parts.filter(
    (part) =>
      (scope.floor === null || isSameFloor(part.floor, scope.floor)) &&
      (!isRequest || isAwaitingAnalysis(part)),
  );
  const plottedIds = new Set(records.plots.map((plot) => plot.partId));
  return {
    ...scope,
    project: records.project,
    client: records.client,
    companyName: records.companyName,
    usersById: new Map(records.users.map((user) => [user.id, user])),
    parts,
    samples: records.samples,
    maps: isRequest ? [] : listMaps(records, parts, scope.floor),
    unplottedCount: parts.filter(({ id }) => !plottedIds.has(id)).length,
    photos: isRequest || !scope.includesPhotos ? [] : listPhotos(records, parts),
  };
}
