import { use } from 'react';
import { useStore } from 'zustand';

import { SessionStoreContext } from './SessionProvider';
import type { SessionState } from './sessionStore';

export function useSession<Selected>(selector: (state: SessionState) => Selected): Selected {
  const store = use(SessionStoreContext);
  if (!store) throw new Error('useSession requires a SessionProvider');
  return useStore(store, selector);
}
