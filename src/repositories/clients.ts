import { count, eq, getTableColumns } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { clients, projects } from '@/db/schema';
import { cacheStatements } from '@/db/statements';
import type { Client } from '@/domain/entities';

export interface ClientSummary extends Client {
  projectCount: number;
}

const getSelectSummaries = cacheStatements((database) =>
  database
    .select({ ...getTableColumns(clients), projectCount: count(projects.id) })
    .from(clients)
    .leftJoin(projects, eq(projects.clientId, clients.id))
    .groupBy(clients.id)
    .orderBy(clients.name)
    .prepare(),
);

export function listClients(database: Database): ClientSummary[] {
  return getSelectSummaries(database).all();
}
