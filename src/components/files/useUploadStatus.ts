import type { IconName } from '@/components/shared/Icon';
import { useAccount } from '@/hooks/useAccount';
import { useUploadState } from '@/hooks/useUploadState';
import type { UploadState } from '@/repositories/localFiles';
import type { Tone } from '@/theme/theme';

type UploadStatus = UploadState | 'uploading';

const APPEARANCE: Record<UploadStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'upload-cloud' },
  uploading: { tone: 'accent', icon: 'upload-cloud' },
  uploaded: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-triangle' },
};

interface UploadView {
  /** Its label is the i18n key `camera.upload.<status>`. */
  status: UploadStatus;
  tone: Tone;
  icon: IconName;
  fraction: number;
  retry(): void;
}

/** Describes the upload of the files of one record for display. */
export function useUploadStatus(fileKeys: string[]): UploadView {
  const { fileTransfers } = useAccount();
  const { state, progress } = useUploadState(fileKeys);
  const status = state === 'pending' && progress !== null ? 'uploading' : state;
  return {
    status,
    ...APPEARANCE[status],
    fraction: progress ?? 0,
    retry: () => fileTransfers.retryUploads(fileKeys),
  };
}
