import { LOCATION_CODES, MATERIAL_CODES, MATERIAL_LEVELS } from '@/config/catalogue';
import { JUDGEMENTS, type Part } from '@/domain/entities';
import { hasAsbestos } from '@/domain/results';
import type { ProjectRecords } from '@/reports/reportModel';

import { buildRecord, buildUser } from '../factories';

const PARTS_PER_ROOM = 5;
const SAMPLE_COUNT = 20;

export function buildProjectRecords(overrides: Partial<ProjectRecords> = {}): ProjectRecords {
  return {
    project: buildRecord('project'),
    client: buildRecord('client'),
    companyName: 'Test Survey',
    users: [buildUser()],
    parts: [],
    drawings: [],
    plots: [],
    shapes: [],
    photos: [],
    samples: [],
    ...overrides,
  };
}

/** Builds parts that are numbered from 1. */
export function buildParts(...overrides: Partial<Part>[]): Part[] {
  return overrides.map((fields, index) =>
    buildRecord('part', { partNumber: index + 1, ...fields }),
  );
}

function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Builds a survey with every judgement, one floor per map, and every part plotted. */
export function buildLargeSurvey(size: {
  partCount: number;
  mapCount: number;
  photoCount: number;
}): ProjectRecords {
  const drawings = Array.from({ length: size.mapCount }, (_, index) =>
    buildRecord('drawing', { name: `${index + 1}F plan`, floor: `${index + 1}F` }),
  );
  const getDrawing = (partIndex: number) =>
    pickCyclically(drawings, Math.floor((partIndex * size.mapCount) / size.partCount));
  const parts = Array.from({ length: size.partCount }, (_, index) => {
    const materialCategory = pickCyclically(MATERIAL_CODES, index);
    const judgement = pickCyclically(JUDGEMENTS, index);
    return buildRecord('part', {
      partNumber: index + 1,
      floor: getDrawing(index).floor,
      room: `Room ${Math.floor(index / PARTS_PER_ROOM) + 1}`,
      location: pickCyclically(LOCATION_CODES, index),
      materialCategory,
      judgement,
      evidence: judgement === 'unsurveyed' ? null : 'visual',
      level: hasAsbestos({ judgement }) ? MATERIAL_LEVELS[materialCategory] : null,
      sampleId: judgement === 'pendingAnalysis' ? `S-${index % SAMPLE_COUNT}` : null,
      notes: `Checked from the access hatch beside column ${index + 1}. No damage or repair is visible.`,
      quantity: index + 0.5,
      quantityUnit: 'm2',
    });
  });
  return buildProjectRecords({
    parts,
    drawings,
    plots: parts.map((part, index) =>
      buildRecord('plot', { partId: part.id, drawingId: getDrawing(index).id }),
    ),
    photos: Array.from({ length: size.photoCount }, (_, index) =>
      buildRecord('photo', { partId: pickCyclically(parts, index).id }),
    ),
  });
}
