import { migrateDatabase } from '@/db/migrate';
import type { User } from '@/domain/entities';
import { createRepositoryContext, type RepositoryContext } from '@/repositories/context';

import { buildUser } from './factories';
import { createFakeServices } from './fakes/createFakeServices';

/** Returns a repository context over a new, migrated in-memory database. */
export async function createTestContext(user: User = buildUser()): Promise<RepositoryContext> {
  const { openDatabase, clock, createId } = createFakeServices();
  const { database } = await openDatabase('test.db');
  await migrateDatabase(database);
  return createRepositoryContext({ database, user, clock, createId });
}
