import { getUploadState, type UploadState } from '@/repositories/localFiles';
import { useSyncStatus } from '@/store/useSyncStatus';

import { useLiveQuery } from './useLiveQuery';

/** Returns the combined state of one record's files, and the fraction done of a running transfer. */
export function useUploadState(fileKeys: string[]): {
  state: UploadState;
  progress: number | null;
} {
  const state = useLiveQuery(['file'], (database) => getUploadState(database, fileKeys), [
    fileKeys.join(),
  ]);
  const progress = useSyncStatus(({ transferProgress }) =>
    fileKeys.map((fileKey) => transferProgress[fileKey]).find((value) => value !== undefined),
  );
  return { state, progress: progress ?? null };
}
