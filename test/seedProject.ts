import type { Client, EditableFields, Part, Project } from '@/domain/entities';
import { ORDER_GAP } from '@/domain/planOrder';

import type { ApiSession } from '../dev/server/ApiSession';
import type { Account } from '../dev/server/Provisioner';
import { buildFields } from './factories';
import type { TestCompany } from './TestCompany';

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

/** Creates the first parts of a project, numbered from 1. */
export function seedParts(
  api: ApiSession,
  projectId: string,
  parts: Partial<EditableFields<'part'>>[],
): Promise<Part[]> {
  return api.createRecords(
    'part',
    parts.map((overrides, index) =>
      buildFields('part', {
        projectId,
        partNumber: index + 1,
        order: (index + 1) * ORDER_GAP,
        ...overrides,
      }),
    ),
  );
}

/** Creates a client, a project and its parts on the server. */
export async function seedProject(api: ApiSession, seed: ProjectSeed = {}): Promise<SeededProject> {
  const client = await api.createRecord('client', buildFields('client'));
  const project = await api.createRecord(
    'project',
    buildFields('project', { clientId: client.id, ...seed.project }),
  );
  return { client, project, parts: await seedParts(api, project.id, seed.parts ?? []) };
}

/** Creates a partner, and a project of one part that is assigned to the partner's company. */
export async function seedPartnerProject(
  company: TestCompany,
): Promise<SeededProject & { partner: Account }> {
  const partner = await company.addPartner();
  const project = { partnerCompanyIds: [partner.user.companyId] };
  return { ...(await seedProject(company.admin.api, { project, parts: [{}] })), partner };
}
