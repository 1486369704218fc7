import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/platform/ServicesContext';
import type { AccountRuntime } from '@/sync/accountRuntime';

import { createSessionStore, type SessionStore } from './sessionStore';

export const SessionStoreContext = createContext<SessionStore | null>(null);
export const AccountContext = createContext<AccountRuntime | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  const account = useStore(store, (state) => state.account);

  useEffect(() => {
    void store.getState().restore();
    return () => void store.getState().close();
  }, [store]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') account?.sync.requestSync();
    });
    return () => subscription.remove();
  }, [account]);

  return (
    <SessionStoreContext value={store}>
      <AccountContext value={account}>{children}</AccountContext>
    </SessionStoreContext>
  );
}
