import { useEffect, useState } from 'react';

import { ApiError } from '@/api/ApiError';
import { LOW_STORAGE_BYTES } from '@/domain/limits';
import { useAccount } from '@/hooks/useAccount';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/platform/ServicesContext';
import { getLocalFile } from '@/repositories/localFiles';
import { useSyncStatus } from '@/store/useSyncStatus';

/** No sync event announces a finished upload, so a missing file is requested again. */
const RETRY_INTERVAL_MS = 15_000;

export interface FileReference {
  fileKey: string;
  projectId: string;
}

export type DownloadFailure = 'offline' | 'notUploaded' | 'failed';

type Outcome = { status: 'ready'; uri: string } | { status: DownloadFailure | 'lowStorage' };

/** In the `lowStorage` state, `retry` downloads the file despite the warning. */
export type FileState =
  | { status: 'ready'; uri: string }
  | { status: 'loading'; fraction: number }
  | { status: DownloadFailure | 'lowStorage'; retry(): void };

export function classifyDownloadError(error: unknown): DownloadFailure {
  if (!(error instanceof ApiError)) return 'failed';
  if (error.isOffline) return 'offline';
  return error.status === 404 ? 'notUploaded' : 'failed';
}

/** Resolves a file to a local URI, and downloads it when the device lacks it. */
export function useFileUri(
  file: FileReference | undefined,
  { shouldCheckStorage = false } = {},
): FileState {
  const { fileKey = '', projectId = '' } = file ?? {};
  const { files, reporter } = useServices();
  const { fileTransfers } = useAccount();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const fraction = useSyncStatus((status) => status.transferProgress[fileKey] ?? 0);
  const isLocal = useLiveQuery(['file'], (database) => !!getLocalFile(database, fileKey), [
    fileKey,
  ]);
  const [result, setResult] = useState<{ fileKey: string; outcome: Outcome }>();
  const [attempt, setAttempt] = useState({ acceptedFileKey: '' });
  const isReachable = isLocal || isOnline;

  useEffect(() => {
    if (!fileKey || !isReachable) return;
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function resolveFile(): Promise<Outcome> {
      try {
        const needsCheck = shouldCheckStorage && !isLocal && attempt.acceptedFileKey !== fileKey;
        if (needsCheck && (await files.getFreeBytes()) < LOW_STORAGE_BYTES) {
          return { status: 'lowStorage' };
        }
        const path = await fileTransfers.ensureLocalFile({ fileKey, projectId });
        return { status: 'ready', uri: await files.getUri(path) };
      } catch (error) {
        const status = classifyDownloadError(error);
        if (status === 'failed') reporter.recordError(error, 'file.download');
        return { status };
      }
    }

    async function loadFile(): Promise<void> {
      const outcome = await resolveFile();
      if (!isCurrent) return;
      setResult({ fileKey, outcome });
      if (outcome.status === 'notUploaded' || outcome.status === 'offline') {
        timer = setTimeout(loadFile, RETRY_INTERVAL_MS);
      }
    }

    void loadFile();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [
    fileKey,
    projectId,
    isLocal,
    isReachable,
    attempt,
    shouldCheckStorage,
    files,
    fileTransfers,
    reporter,
  ]);

  const outcome = result?.fileKey === fileKey ? result.outcome : undefined;

  function retry(): void {
    setResult(undefined);
    setAttempt(outcome?.status === 'lowStorage' ? { acceptedFileKey: fileKey } : { ...attempt });
  }

  if (outcome?.status === 'ready') return outcome;
  if (!isReachable) return { status: 'offline', retry };
  return outcome ? { status: outcome.status, retry } : { status: 'loading', fraction };
}
