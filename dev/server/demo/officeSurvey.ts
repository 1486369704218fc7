import { v5 as createNameBasedId } from 'uuid';

import { toCalendarDate } from '@/domain/calendarDate';
import type { Drawing, EditableFields, Part, Point, Project } from '@/domain/entities';
import { getTranslator } from '@/i18n/i18n';
import { formatLocation, formatPartRoom } from '@/i18n/partLabels';
import { LEVEL_APPEARANCE } from '@/theme/appearance';

import type { ApiSession } from '../ApiSession';
import { seedDrawings } from './drawings';
import { OFFICE_ROOMS, type RoomBounds } from './officeRooms';
import { seedRooms } from './parts';
import { seedPhoto } from './photos';

const UNPLOTTED_PART_NUMBERS = [4, 47, 48];
const PHOTOGRAPHED_PART_NUMBERS = [1, 1, 2, 3, 5, 6, 7, 14];
const IMPACT_PART_NUMBERS = [1, 5, 8, 20, 23];
/** Marker positions inside a room, clear of its name and door. */
const MARKER_POSITIONS: Point[] = [
  [0.27, 0.2],
  [0.75, 0.22],
  [0.72, 0.8],
  [0.3, 0.72],
  [0.5, 0.85],
];

function findRoomBounds(part: Part): RoomBounds {
  const room = OFFICE_ROOMS.find(({ floor, room }) => floor === part.floor && room === part.room);
  if (!room) throw new Error(`No demo room exists for part ${part.partNumber}`);
  return room.bounds;
}

function buildPlot(part: Part, indexInRoom: number, drawingId: string): EditableFields<'plot'> {
  const { left, right, top, bottom } = findRoomBounds(part);
  const [roomX, roomY] = MARKER_POSITIONS[indexInRoom] ?? [0.5, 0.5];
  const position = { x: left + roomX * (right - left), y: top + roomY * (bottom - top) };
  return { projectId: part.projectId, drawingId, partId: part.id, ...position };
}

function buildImpactArea(part: Part, drawingId: string): EditableFields<'shape'> {
  const { left, right, top, bottom } = findRoomBounds(part);
  const level = part.level ?? 3;
  const { color } = LEVEL_APPEARANCE[level];
  return {
    projectId: part.projectId,
    drawingId,
    partId: part.id,
    kind: 'impact',
    points: [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ],
    text: null,
    level,
    stroke: color,
    fill: color,
  };
}

async function seedMaps(api: ApiSession, parts: Part[], drawings: Drawing[]): Promise<void> {
  for (const drawing of drawings) {
    const floorParts = parts.filter(({ floor }) => floor === drawing.floor);
    const plots = floorParts
      .filter(({ partNumber }) => !UNPLOTTED_PART_NUMBERS.includes(partNumber))
      .map((part) => {
        const indexInRoom = floorParts.filter(({ room }) => room === part.room).indexOf(part);
        return buildPlot(part, indexInRoom, drawing.id);
      });
    const impactAreas = floorParts
      .filter(({ partNumber }) => IMPACT_PART_NUMBERS.includes(partNumber))
      .map((part) => buildImpactArea(part, drawing.id));
    await api.createRecords('plot', plots);
    await api.createRecords('shape', impactAreas);
  }
}

async function seedPhotos(
  api: ApiSession,
  project: Project,
  parts: Part[],
  date: Date,
): Promise<void> {
  const photographedParts = PHOTOGRAPHED_PART_NUMBERS.flatMap((number) => parts[number - 1] ?? []);
  await Promise.all(
    photographedParts.map((part) =>
      seedPhoto(api, part, {
        project: project.name,
        part: `${part.partNumber} · ${formatPartRoom(part)} · ${formatLocation(getTranslator('en'), part.location)}`,
        date: toCalendarDate(date),
        surveyor: api.user.displayName,
        free: '',
      }),
    ),
  );
}

async function seedLabResults(api: ApiSession, projectId: string, date: Date): Promise<void> {
  const asbestosTypeBySampleId = { 'S-001': 'chrysotile', 'S-002': 'amosite' } as const;
  for (const [sampleId, asbestosType] of Object.entries(asbestosTypeBySampleId)) {
    await api.createRecord(
      'sample',
      {
        projectId,
        sampleId,
        result: 'detected',
        asbestosTypes: [asbestosType],
        method: 'JIS A 1481-1',
        labName: 'Demo Laboratory',
        analysedOn: toCalendarDate(date),
      },
      createNameBasedId(sampleId, projectId),
    );
  }
}

/** Fills `project` with a survey in progress: parts, drawings, maps, photos and lab results. */
export async function seedOfficeSurvey(
  api: ApiSession,
  project: Project,
  surveyedAt: Date,
): Promise<{ parts: Part[]; drawings: Drawing[] }> {
  const parts = await seedRooms(api, project.id, OFFICE_ROOMS, surveyedAt);
  const drawings = await seedDrawings(api, project.id, 3);
  await seedMaps(api, parts, drawings);
  await seedPhotos(api, project, parts, surveyedAt);
  await seedLabResults(api, project.id, new Date());
  return { parts, drawings };
}
