import { useEffect, useState } from 'react';

import { fetchInvitations, type Invitation } from '@/api/people';
import { useRequestErrorKey } from '@/components/account/useRequestErrorKey';
import { isAdmin } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listInvitations, storeInvitations } from '@/repositories/people';
import { useSyncStatus } from '@/store/useSyncStatus';

export interface InvitationsState {
  invitations: Invitation[];
  /** False when the user may not read the list, or this device has never fetched it. */
  isKnown: boolean;
  /** True until a list has been fetched once on this device. */
  isLoading: boolean;
  hasFailed: boolean;
  reload(): void;
}

/**
 * Returns a company's open invitations, which only an admin may read. They are fetched again after
 * each sync, which the server prompts when one changes, and the last list is kept for offline use.
 */
export function useInvitations(companyId: string): InvitationsState {
  const { user, api, context } = useAccount();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const storedInvitations = useLiveQuery(['preference'], listInvitations);
  const getErrorKey = useRequestErrorKey('people.fetchInvitations');
  const [reloadCount, setReloadCount] = useState(0);
  const [errorKey, setErrorKey] = useState<string>();
  const canFetch = isAdmin(user) && isOnline;

  useEffect(() => {
    if (!canFetch) return;
    let isCurrent = true;
    fetchInvitations(api.http)
      .then((invitations) => {
        if (!isCurrent) return;
        storeInvitations(context, invitations);
        setErrorKey(undefined);
      })
      .catch((error: unknown) => isCurrent && setErrorKey(getErrorKey(error)));
    return () => {
      isCurrent = false;
    };
  }, [api, context, getErrorKey, canFetch, lastSyncedAt, reloadCount]);

  const invitations = isAdmin(user) ? (storedInvitations ?? []) : [];
  const hasFailed = canFetch && errorKey !== undefined;
  return {
    invitations: invitations.filter((invitation) => invitation.companyId === companyId),
    isKnown: isAdmin(user) && storedInvitations !== undefined,
    isLoading: canFetch && !hasFailed && storedInvitations === undefined,
    hasFailed,
    reload: () => setReloadCount((count) => count + 1),
  };
}
