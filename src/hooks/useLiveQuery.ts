import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useMemo, useSyncExternalStore, type DependencyList } from 'react';

import type { Database } from '@/db/database';
import type { TableName } from '@/repositories/context';

import { useAccountRuntime } from './useAccountRuntime';

/**
 * Runs `query`, and again when `dependencies` change or a commit writes to one of `tables`. In a
 * covered screen or an inactive tab, commits take effect at the next render or on regaining focus.
 */
export function useLiveQuery<Result>(
  tables: readonly TableName[],
  query: (database: Database) => Result,
  dependencies: DependencyList = [],
): Result {
  const { database, transactions } = useAccountRuntime().context;
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (checkRevision: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', checkRevision);
      const removeCommitListener = transactions.subscribe(() => {
        if (!navigation || navigation.isFocused()) checkRevision();
      });
      return () => {
        removeFocusListener?.();
        removeCommitListener();
      };
    },
    [navigation, transactions],
  );

  const revision = useSyncExternalStore(subscribe, () => transactions.getRevision(tables));
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- the caller lists what `query` reads
  return useMemo(() => query(database), [database, revision, ...dependencies]);
}
