import type { IconName } from '@/components/shared/Icon';
import { useAccount } from '@/hooks/useAccount';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { getUploadState, type UploadState } from '@/repositories/localFiles';
import { useSyncStatus } from '@/store/useSyncStatus';
import type { Tone } from '@/theme/theme';

export type UploadStatus = UploadState | 'uploading';

/** The labels are the i18n keys `camera.upload.<status>`. */
export const UPLOAD_APPEARANCE: Record<UploadStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'upload-cloud' },
  uploading: { tone: 'accent', icon: 'upload-cloud' },
  uploaded: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-triangle' },
};

/** Follows the upload of the files of one record. */
export function useUploadStatus(fileKeys: string[]): {
  status: UploadStatus;
  fraction: number;
  retry(): void;
} {
  const { fileTransfers } = useAccount();
  const state = useLiveQuery(['file'], (database) => getUploadState(database, fileKeys), [
    fileKeys.join(),
  ]);
  const fraction = useSyncStatus(({ transferProgress }) =>
    fileKeys.map((fileKey) => transferProgress[fileKey]).find((value) => value !== undefined),
  );
  return {
    status: state === 'pending' && fraction !== undefined ? 'uploading' : state,
    fraction: fraction ?? 0,
    retry: () => fileTransfers.retryUploads(fileKeys),
  };
}
