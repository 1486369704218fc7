import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/api/ApiError';
import { requestSession, revokeSession, type Session } from '@/api/auth';
import { createHttpClient } from '@/api/httpClient';
import type { Services } from '@/platform/services';
import type { AccountRuntime, AccountServices } from '@/sync/accountRuntime';
import { openAccount } from '@/sync/openAccount';

import { createSessionCache } from './sessionCache';

export type SessionServices = AccountServices & Pick<Services, 'openDatabase' | 'secureStore'>;

export interface SessionState {
  /** `failed` means that the account's database could not be opened. */
  status: 'restoring' | 'signedOut' | 'signedIn' | 'failed';
  /** Set when the server ended the last session. Its unsent work is still on the device. */
  expiredAccount: { email: string | null; pendingCount: number } | null;
  account: AccountRuntime | null;
  /** Opens the cached session without the network. Also the retry after `failed`. */
  restore(): Promise<void>;
  /** Rejects with `ApiError`. */
  signIn(email: string, password: string): Promise<void>;
  /** Adopts the session that an invitation, a password reset or a password change returned. */
  startSession(session: Session): Promise<void>;
  /** Works offline, and keeps the account's database and files. */
  signOut(): Promise<void>;
  /** Releases the account and leaves the session cached. */
  close(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: SessionServices): SessionStore {
  const { reporter } = services;
  const http = createHttpClient(services);
  const cache = createSessionCache(services);
  let lastTransition = Promise.resolve();

  /** Transitions run one at a time, so that a database is never open twice. */
  function queueTransition(transition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition.then(transition, transition);
    return lastTransition;
  }

  return createStore<SessionState>((set, get) => {
    async function closeAccount(
      state: Pick<SessionState, 'status' | 'expiredAccount'>,
    ): Promise<void> {
      const { account } = get();
      set({ ...state, account: null });
      reporter.setUserId(null);
      await account?.close();
    }

    async function endSession(expiredAccount: SessionState['expiredAccount']): Promise<void> {
      await closeAccount({ status: 'signedOut', expiredAccount });
      await cache.clear();
    }

    async function openSession(session: Session): Promise<void> {
      try {
        const account: AccountRuntime = await openAccount(services, session, {
          onTokensRenewed: async (tokens) => {
            if (get().account === account) await cache.save({ ...session, ...tokens });
          },
          onSessionExpired: () => {
            void queueTransition(async () => {
              if (get().account !== account) return;
              const { pendingCount } = account.status.getState();
              await endSession({ email: session.user.email, pendingCount });
            });
          },
        });
        reporter.setUserId(session.user.id);
        set({ status: 'signedIn', expiredAccount: null, account });
        account.sync.start();
      } catch (error) {
        reporter.recordError(error, 'session.open');
        set({ status: 'failed' });
      }
    }

    return {
      status: 'restoring',
      expiredAccount: null,
      account: null,
      restore: () =>
        queueTransition(async () => {
          await closeAccount({ status: 'restoring', expiredAccount: null });
          const session = await cache.load();
          if (session) await openSession(session);
          else set({ status: 'signedOut' });
        }),
      async signIn(email, password) {
        await get().startSession(await requestSession(http, { email: email.trim(), password }));
      },
      startSession: (session) =>
        queueTransition(async () => {
          const { account } = get();
          const isSameUser = account?.context.user.id === session.user.id;
          if (isSameUser) {
            account.api.setTokens(session);
            account.sync.connectLiveUpdates();
          } else if (account) {
            await closeAccount({ status: 'restoring', expiredAccount: null });
          }
          await cache.save(session);
          if (!isSameUser) await openSession(session);
        }),
      signOut: () =>
        queueTransition(async () => {
          const tokens = get().account?.api.getTokens();
          await endSession(null);
          if (!tokens) return;
          // Not awaited: signing out must not wait for a slow network.
          revokeSession(http, tokens.refreshToken).catch((error: unknown) => {
            if (error instanceof ApiError && (error.isOffline || error.status === 401)) return;
            reporter.recordError(error, 'session.revoke');
          });
        }),
      close: () =>
        queueTransition(() => closeAccount({ status: 'restoring', expiredAccount: null })),
    };
  });
}
