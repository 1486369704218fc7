import type { Drawing, EditableFields, Point } from '@/domain/entities';

import type { ApiSession } from '../dev/server/ApiSession';
import { seedDrawings } from '../dev/server/demo/drawings';
import { buildFields } from './factories';
import { seedProject, type ProjectSeed, type SeededProject } from './seedProject';

export interface MapSeed extends ProjectSeed {
  drawingCount?: 1 | 2 | 3;
  /** The position of each part on the first drawing, in the order of `parts`. */
  positions?: Point[];
  shapes?: Partial<EditableFields<'shape'>>[];
}

export interface SeededMap extends SeededProject {
  drawing: Drawing;
}

/** Creates a project with the drawings of 1F and up, and with markers and shapes on 1F. */
export async function seedMap(api: ApiSession, seed: MapSeed = {}): Promise<SeededMap> {
  const seeded = await seedProject(api, seed);
  const drawing = (await seedDrawings(api, seeded.project.id, seed.drawingCount))[0]!;
  const parents = { projectId: drawing.projectId, drawingId: drawing.id };
  await api.createRecords(
    'plot',
    (seed.positions ?? []).map(([x, y], index) => ({
      ...parents,
      partId: seeded.parts[index]!.id,
      x,
      y,
    })),
  );
  await api.createRecords(
    'shape',
    (seed.shapes ?? []).map((shape) => buildFields('shape', { ...parents, ...shape })),
  );
  return { ...seeded, drawing };
}
