import type { Client, EditableFields, Part, Project } from '@/domain/entities';

import type { ApiSession } from '../dev/server/ApiSession';
import { buildFields } from './factories';

const ORDER_GAP = 1024;

export interface ProjectSeed {
  project?: Partial<EditableFields<'project'>>;
  /** One entry per part, numbered from 1. `{}` is an unsurveyed gypsum board ceiling. */
  parts?: Partial<EditableFields<'part'>>[];
}

export interface SeededProject {
  client: Client;
  project: Project;
  parts: Part[];
}

/** Creates a client, a project and its parts on the server. */
export async function seedProject(api: ApiSession, seed: ProjectSeed = {}): Promise<SeededProject> {
  const client = await api.createRecord('client', buildFields('client'));
  const project = await api.createRecord(
    'project',
    buildFields('project', { clientId: client.id, ...seed.project }),
  );
  const parts = await api.createRecords(
    'part',
    (seed.parts ?? []).map((overrides, index) =>
      buildFields('part', {
        projectId: project.id,
        partNumber: index + 1,
        order: (index + 1) * ORDER_GAP,
        ...overrides,
      }),
    ),
  );
  return { client, project, parts };
}
