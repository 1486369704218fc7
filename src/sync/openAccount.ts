import type { TokenListeners } from '@/api/ApiClient';
import type { Session } from '@/api/auth';
import { migrateDatabase } from '@/db/migrate';
import type { Services } from '@/platform/services';

import { createAccountRuntime, type AccountRuntime, type AccountServices } from './accountRuntime';

function getDatabaseName(userId: string): string {
  return `account-${userId}.db`;
}

/** Opens and migrates the account's own database, and assembles its runtime. */
export async function openAccount(
  services: AccountServices & Pick<Services, 'openDatabase'>,
  session: Session,
  listeners: TokenListeners,
): Promise<AccountRuntime> {
  const connection = await services.openDatabase(getDatabaseName(session.user.id));
  try {
    await migrateDatabase(connection.database);
    return createAccountRuntime(services, connection, session, listeners);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
