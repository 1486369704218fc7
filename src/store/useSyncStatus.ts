import { useStore } from 'zustand';

import { useAccountRuntime } from '@/hooks/useAccountRuntime';

import type { SyncStatus } from './syncStatusStore';

export function useSyncStatus<Selected>(selector: (status: SyncStatus) => Selected): Selected {
  return useStore(useAccountRuntime().status, selector);
}
