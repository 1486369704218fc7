import { useMemo, useSyncExternalStore, type DependencyList } from 'react';

import type { Database } from '@/db/database';
import type { TableName } from '@/repositories/context';

import { useAccountRuntime } from './useAccountRuntime';

/** Runs `query`, and again when `dependencies` change or a commit writes to one of `tables`. */
export function useLiveQuery<Result>(
  tables: readonly TableName[],
  query: (database: Database) => Result,
  dependencies: DependencyList = [],
): Result {
  const { database, transactions } = useAccountRuntime().context;
  const revision = useSyncExternalStore(transactions.subscribe, () =>
    transactions.getRevision(tables),
  );
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- the caller lists what `query` reads
  return useMemo(() => query(database), [database, revision, ...dependencies]);
}
