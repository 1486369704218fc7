/** The company's people as this device last saw them. */
import { and, eq, ne } from 'drizzle-orm';

import type { Invitation } from '@/api/people';
import type { Database } from '@/db/database';
import { projects, users } from '@/db/schema';
import type { Company, Project, User } from '@/domain/entities';

import type { RepositoryContext } from './context';
import { listCompanies } from './directory';
import { getPreference, setPreference } from './preferences';

const INVITATIONS_KEY = 'people.invitations';

export interface PartnerSummary {
  company: Company;
  users: User[];
  projects: Pick<Project, 'id' | 'name' | 'siteAddress' | 'status'>[];
}

export function listActiveUsers(database: Database, companyId: string): User[] {
  return database
    .select()
    .from(users)
    .where(and(eq(users.companyId, companyId), eq(users.isActive, true)))
    .orderBy(users.displayName)
    .all();
}

/** Lists each partner company with its active users and the projects that it can open. */
export function listPartnerSummaries(database: Database): PartnerSummary[] {
  const { id, name, siteAddress, status, partnerCompanyIds } = projects;
  const activeProjects = database
    .select({ id, name, siteAddress, status, partnerCompanyIds })
    .from(projects)
    .where(ne(status, 'archived'))
    .orderBy(name)
    .all();
  return listCompanies(database)
    .filter((company) => company.type === 'partner')
    .map((company) => ({
      company,
      users: listActiveUsers(database, company.id),
      projects: activeProjects.filter((project) => project.partnerCompanyIds.includes(company.id)),
    }));
}

/** Returns undefined until the invitations have been fetched once. */
export function listInvitations(database: Database): Invitation[] | undefined {
  return getPreference<Invitation[]>(database, INVITATIONS_KEY);
}

export function storeInvitations(context: RepositoryContext, invitations: Invitation[]): void {
  setPreference(context, INVITATIONS_KEY, invitations);
}
