import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from './database';
import migrations from './migrations/migrations';

/** Applies the bundled migrations that `database` lacks, in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  // The migrator uses only the dialect and the session, which every synchronous driver has.
  await migrate(database as Parameters<typeof migrate>[0], migrations);
}
