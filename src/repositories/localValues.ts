import { and, eq, like, sql } from 'drizzle-orm';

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

/** Returns the key of a draft or preference that is deleted when its project is purged. */
export function formatProjectKey(projectId: string, name: string): string {
  return `${projectId}:${name}`;
}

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

/** Deletes the values under the project's `formatProjectKey` keys. Needs an open transaction. */
export function deleteProjectValues(context: RepositoryContext, projectId: string): void {
  context.database
    .delete(localValues)
    .where(like(localValues.key, formatProjectKey(projectId, '%')))
    .returning({ scope: localValues.scope })
    .all()
    .forEach(({ scope }) => context.transactions.markChanged(scope));
}
