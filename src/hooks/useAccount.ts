import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { User } from '@/domain/entities';
import type { AccountRuntime } from '@/sync/accountRuntime';

import { useAccountRuntime } from './useAccountRuntime';

export type Account = Pick<AccountRuntime, 'context' | 'api' | 'sync' | 'fileTransfers'> & {
  user: User;
};

/** Returns the signed-in account. `user` follows the changes that arrive by sync. */
export function useAccount(): Account {
  const { context, api, sync, fileTransfers, userStore } = useAccountRuntime();
  const user = useStore(userStore);
  return useMemo(
    () => ({ user, context, api, sync, fileTransfers }),
    [user, context, api, sync, fileTransfers],
  );
}
