import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { localValues } from '@/db/schema';
import { cacheStatements, prepareUpsert } from '@/db/statements';

import { runTransaction, type RepositoryContext } from './context';

type Scope = typeof localValues.$inferSelect.scope;

const getStatements = cacheStatements((database) => {
  const isMatch = and(
    eq(localValues.scope, sql.placeholder('scope')),
    eq(localValues.key, sql.placeholder('key')),
  );
  return {
    select: database.select().from(localValues).where(isMatch).prepare(),
    upsert: prepareUpsert(database, localValues, [localValues.scope, localValues.key]),
    delete: database.delete(localValues).where(isMatch).prepare(),
  };
});

export function getLocalValue<Value>(
  database: Database,
  scope: Scope,
  key: string,
): Value | undefined {
  return getStatements(database).select.get({ scope, key })?.value as Value | undefined;
}

/** Stores `value` as JSON. Undefined removes the key. */
export function setLocalValue(
  context: RepositoryContext,
  scope: Scope,
  key: string,
  value: unknown,
): void {
  runTransaction(context, () => {
    const statements = getStatements(context.database);
    if (value === undefined) statements.delete.run({ scope, key });
    else statements.upsert.run({ scope, key, value });
    context.transactions.markChanged(scope);
  });
}
