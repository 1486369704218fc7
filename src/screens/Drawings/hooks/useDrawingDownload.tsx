import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { classifyDownloadError, type DownloadFailure } from '@/components/files/useFileUri';
import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import { ProgressSheet } from '@/components/shared/overlay/ProgressSheet';
import type { Drawing } from '@/domain/entities';
import { LOW_STORAGE_BYTES } from '@/domain/limits';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/platform/ServicesContext';
import { listMissingFileKeys } from '@/repositories/drawings';

interface DrawingDownload {
  downloadDrawings(drawings: Drawing[]): Promise<void>;
  progressSheet: ReactNode;
}

/** Makes drawings available offline. It asks first when storage is low. */
export function useDrawingDownload(projectId: string): DrawingDownload {
  const { t } = useTranslation();
  const { files, reporter } = useServices();
  const { context, fileTransfers } = useAccount();
  const confirm = useConfirm();
  const abortController = useRef<AbortController>(null);
  const [progress, setProgress] = useState<{
    index: number;
    fileCount: number;
    fraction: number;
  }>();

  async function confirmStorage(): Promise<boolean> {
    if ((await files.getFreeBytes()) >= LOW_STORAGE_BYTES) return true;
    return confirm({
      title: t('drawings.file.lowStorage.title'),
      message: t('drawings.file.lowStorage.message'),
      confirmLabel: t('drawings.downloadAnyway'),
    });
  }

  /** A file that its device has not uploaded yet is skipped. Any other failure ends the download. */
  async function downloadFiles(
    fileKeys: string[],
    signal: AbortSignal,
  ): Promise<DownloadFailure | undefined> {
    let failure: DownloadFailure | undefined;
    for (const [index, fileKey] of fileKeys.entries()) {
      const onProgress = (fraction: number) =>
        setProgress({ index, fileCount: fileKeys.length, fraction });
      try {
        await fileTransfers.ensureLocalFile({ fileKey, projectId }, { signal, onProgress });
      } catch (error) {
        if (signal.aborted) return undefined;
        failure = classifyDownloadError(error);
        if (failure === 'failed') reporter.recordError(error, 'drawing.download');
        if (failure !== 'notUploaded') break;
      }
    }
    return failure;
  }

  const { run } = useAction('drawing.download', async (drawings: Drawing[]) => {
    if (!(await confirmStorage())) return;
    abortController.current = new AbortController();
    const fileKeys = listMissingFileKeys(context.database, drawings);
    const failure = await downloadFiles(fileKeys, abortController.current.signal);
    setProgress(undefined);
    if (failure === 'offline') toast.error(t('drawings.missingOffline'));
    else if (failure) toast.error(t(`drawings.file.${failure}.message`));
  });

  const progressSheet = progress && (
    <ProgressSheet
      title={t('drawings.downloading')}
      message={t('drawings.downloadProgress', {
        fileNumber: progress.index + 1,
        fileCount: progress.fileCount,
      })}
      fraction={(progress.index + progress.fraction) / progress.fileCount}
      onCancel={() => abortController.current?.abort()}
    />
  );

  return { downloadDrawings: run, progressSheet };
}
