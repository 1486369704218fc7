import { type LocationCode, MATERIAL_LEVELS, type MaterialCode } from '@/config/catalogue';
import type { EditableFields, Part } from '@/domain/entities';

import { seedParts } from '../../../test/seedProject';
import type { ApiSession } from '../ApiSession';

export type DemoPart = Partial<EditableFields<'part'>> & {
  location: LocationCode;
  materialCategory: MaterialCode;
};

export interface DemoRoom {
  floor: string;
  room: string;
  parts: DemoPart[];
}

export const FLOOR_TILE: DemoPart = { location: 'floor', materialCategory: 'vinylFloorTile' };
export const BOARD_WALL: DemoPart = { location: 'wall', materialCategory: 'gypsumBoard' };
export const COATED_WALL: DemoPart = { location: 'wall', materialCategory: 'finishCoat' };
export const ACOUSTIC_CEILING: DemoPart = {
  location: 'ceiling',
  materialCategory: 'rockWoolCeilingBoard',
};
export const SILICATE_CEILING: DemoPart = {
  location: 'ceiling',
  materialCategory: 'calciumSilicateBoard',
};
export const SPRAYED_CEILING: DemoPart = {
  location: 'ceiling',
  materialCategory: 'sprayedCoating',
};
export const PIPE_INSULATION: DemoPart = { location: 'pipe', materialCategory: 'insulation' };
export const BEAM_CLADDING: DemoPart = {
  location: 'beamOrColumn',
  materialCategory: 'fireproofCladding',
};
export const SLATE_ROOF: DemoPart = { location: 'roof', materialCategory: 'corrugatedSlate' };
export const SIDING_WALL: DemoPart = {
  location: 'exteriorWall',
  materialCategory: 'ceramicSiding',
};

export function markSampled(part: DemoPart): DemoPart {
  return { ...part, plannedAction: 'sample', sampleCount: 3 };
}

export function markPresent(part: DemoPart, sampleId: string): DemoPart {
  const level = MATERIAL_LEVELS[part.materialCategory];
  return { ...markSampled(part), judgement: 'present', evidence: 'analysis', level, sampleId };
}

export function markDeemed(part: DemoPart): DemoPart {
  const level = MATERIAL_LEVELS[part.materialCategory];
  return { ...part, judgement: 'deemedPresent', evidence: 'visual', level };
}

export function markPending(part: DemoPart, sampleId: string): DemoPart {
  return { ...markSampled(part), judgement: 'pendingAnalysis', evidence: 'analysis', sampleId };
}

export function markAbsent(part: DemoPart): DemoPart {
  return { ...part, judgement: 'absent', evidence: 'documents' };
}

/** Creates the parts of `rooms`, numbered in order. */
export function seedRooms(
  api: ApiSession,
  projectId: string,
  rooms: DemoRoom[],
  surveyedAt: Date,
): Promise<Part[]> {
  const survey = { surveyedBy: api.user.id, surveyedAt: surveyedAt.toISOString() };
  const plan = rooms.flatMap(({ floor, room, parts }) =>
    parts.map((part) => ({ floor, room, ...part, ...(part.judgement && survey) })),
  );
  return seedParts(api, projectId, plan);
}
