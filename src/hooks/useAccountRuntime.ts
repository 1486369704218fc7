import { use } from 'react';

import { AccountContext } from '@/store/SessionProvider';
import type { AccountRuntime } from '@/sync/accountRuntime';

export function useAccountRuntime(): AccountRuntime {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccountRuntime requires the session status signedIn');
  return account;
}
