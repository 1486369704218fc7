import type { ApiClient } from '@/api/ApiClient';
import { ApiError, createResponseError } from '@/api/ApiError';
import { MAX_FILE_BYTES } from '@/domain/limits';
import type { TransferOptions, TransferResponse } from '@/platform/files';
import type { Services } from '@/platform/services';
import type { RepositoryContext } from '@/repositories/context';
import type { FileDescriptor } from '@/repositories/localFiles';
import type { SyncStatusStore } from '@/store/syncStatusStore';

export const STALL_TIMEOUT_MS = 30_000;

export interface TransferDependencies {
  services: Pick<Services, 'apiUrl' | 'files' | 'fileTransport' | 'reporter'>;
  context: RepositoryContext;
  api: ApiClient;
  status: SyncStatusStore;
}

export interface TransferControls {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

export function getFilePath(context: RepositoryContext, fileKey: string): string {
  return `${getAccountDirectory(context.user.id)}/files/${fileKey}`;
}

export function getDownloadDirectory(context: RepositoryContext): string {
  return `${getAccountDirectory(context.user.id)}/downloads`;
}

/** Resolves only after the server has confirmed the file's SHA-256. */
export async function uploadFile(
  dependencies: TransferDependencies,
  { fileKey, projectId, fileName, mime }: FileDescriptor,
  controls: TransferControls,
): Promise<void> {
  const { files, fileTransport, apiUrl } = dependencies.services;
  const path = getFilePath(dependencies.context, fileKey);
  const size = await files.getSize(path);
  if (size === null) throw new ApiError('file_missing');
  if (size > MAX_FILE_BYTES) throw new ApiError('file_too_large');

  const fields = { fileKey, projectId, sha256: await files.computeSha256(path) };
  const response = await runTransfer(dependencies, fileKey, controls, (options) =>
    fileTransport.upload({ ...options, url: `${apiUrl}/files`, path, fileName, mime, fields }),
  );
  // A captive portal also answers 200.
  const body = parseBody(response.body) as { fileKey?: unknown } | null;
  if (body?.fileKey !== fileKey) throw new ApiError('unexpected_response', response.status);
}

/** Downloads to a temporary name, so that a failure leaves any earlier copy intact. */
export async function downloadFile(
  dependencies: TransferDependencies,
  fileKey: string,
  controls: TransferControls,
): Promise<void> {
  const { context, services } = dependencies;
  const path = getFilePath(context, fileKey);
  const temporaryPath = `${getDownloadDirectory(context)}/${context.createId()}`;
  const url = `${services.apiUrl}/files/${encodeURIComponent(fileKey)}`;
  try {
    await runTransfer(dependencies, fileKey, controls, (options) =>
      services.fileTransport.download({ ...options, url, path: temporaryPath }),
    );
    await services.files.move(temporaryPath, path);
  } finally {
    await services.files.remove(temporaryPath);
  }
}

type Send = (options: Omit<TransferOptions, 'url' | 'path'>) => Promise<TransferResponse>;

/** Adds the access token, progress reports and the stall timeout. Rejects with `ApiError`. */
async function runTransfer(
  { api, status }: TransferDependencies,
  fileKey: string,
  controls: TransferControls,
  send: Send,
): Promise<TransferResponse> {
  const abortController = new AbortController();
  const abort = (): void => abortController.abort();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let isFinished = false;

  function onProgress(fraction: number): void {
    if (isFinished) return;
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
    status.setState((state) => ({
      transferProgress: { ...state.transferProgress, [fileKey]: fraction },
    }));
    controls.onProgress?.(fraction);
  }

  function getFailureCode(): string {
    if (controls.signal?.aborted) return 'cancelled';
    return abortController.signal.aborted ? 'timeout' : 'unreachable';
  }

  if (controls.signal?.aborted) throw new ApiError('cancelled');
  controls.signal?.addEventListener('abort', abort);
  try {
    return await api.withAccessToken(async (accessToken) => {
      onProgress(0);
      const { signal } = abortController;
      const response = await send({ accessToken, signal, onProgress }).catch((cause: unknown) => {
        throw Object.assign(new ApiError(getFailureCode()), { cause });
      });
      if (response.status >= 300)
        throw createResponseError(response.status, parseBody(response.body));
      return response;
    });
  } finally {
    isFinished = true;
    clearTimeout(stallTimer);
    controls.signal?.removeEventListener('abort', abort);
    const { [fileKey]: _finished, ...transferProgress } = status.getState().transferProgress;
    status.setState({ transferProgress });
  }
}

/** Returns null for a body that is not JSON, such as a proxy's error page. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}
