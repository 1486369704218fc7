import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ApiError } from '@/api/ApiError';
import { classifyDownloadError } from '@/components/files/useFileUri';
import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import type { Project, ReportKind } from '@/domain/entities';
import { MAX_FILE_BYTES } from '@/domain/limits';
import { isCompanyMember } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/platform/ServicesContext';
import { prepareExportPath } from '@/reports/files/exportFile';
import { getMimeType } from '@/reports/files/mimeTypes';
import { createRecord } from '@/repositories/records';
import { listPartnerNames, type ExchangedFile } from '@/repositories/reportFiles';
import { useSyncStatus } from '@/store/useSyncStatus';

import { useProgressTask } from './useProgressTask';

interface OutgoingFile {
  uri: string;
  fileName: string;
  kind: ReportKind;
}

export interface Exchange {
  /** Shows why and returns false when an upload cannot start. */
  checkCanUpload(): boolean;
  /** Resolves to true once the server has the file. */
  uploadFile(file: OutgoingFile): Promise<boolean>;
  /** Resolves to the path of a copy that has the file's name, or to undefined without one. */
  downloadFile(file: ExchangedFile): Promise<string | undefined>;
  progressSheet: ReactNode;
}

function getUploadErrorKey(error: unknown) {
  if (!(error instanceof ApiError)) return 'uploadFailed';
  if (error.isOffline) return 'uploadOffline';
  if (error.code === 'file_too_large') return 'tooLarge';
  return error.status === 403 ? 'forbidden' : 'uploadFailed';
}

function getDownloadErrorKey(error: unknown) {
  const keys = {
    offline: 'downloadOffline',
    notUploaded: 'notOnServer',
    failed: 'downloadFailed',
  } as const;
  return keys[classifyDownloadError(error)];
}

export function useExchange(project: Project): Exchange {
  const { t } = useTranslation();
  const { user, context, sync, fileTransfers } = useAccount();
  const { files, reporter, createId } = useServices();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const confirm = useConfirm();
  const { runTask, progressSheet } = useProgressTask();

  function showFailure(
    error: unknown,
    key: ReturnType<typeof getUploadErrorKey | typeof getDownloadErrorKey>,
  ): void {
    if (error instanceof ApiError && error.code === 'cancelled') return;
    if (key === 'uploadFailed' || key === 'downloadFailed')
      reporter.recordError(error, `exchange.${key}`);
    toast.error(t(`exchange.error.${key}`));
  }

  function checkCanUpload(): boolean {
    if (!isOnline) toast.error(t('exchange.error.uploadOffline'));
    return isOnline;
  }

  async function confirmAudience(fileName: string): Promise<boolean> {
    // A partner is not told which other partners are assigned.
    if (!isCompanyMember(user)) return true;
    const partners = listPartnerNames(context.database, project).join(t('listSeparator'));
    const audience = partners
      ? t('exchange.confirmPartners', { partners })
      : t('exchange.confirmNoPartners');
    return confirm({
      title: t('exchange.confirmTitle'),
      message: `${fileName}\n\n${audience}`,
      confirmLabel: t('exchange.confirmAction'),
    });
  }

  async function uploadFile({ uri, fileName, kind }: OutgoingFile): Promise<boolean> {
    const file = { fileKey: createId(), projectId: project.id, fileName };
    const path = fileTransfers.getPath(file.fileKey);
    let isUploaded = false;
    try {
      await files.copyFromUri(uri, path);
      if (((await files.getSize(path)) ?? 0) > MAX_FILE_BYTES) throw new ApiError('file_too_large');
      if (!(await confirmAudience(fileName))) return false;
      await runTask(t('exchange.uploading'), async ({ signal, showProgress }) => {
        const onProgress = (fraction: number) => showProgress(fileName, fraction);
        onProgress(0);
        // The server accepts files only for a project that it has.
        if (project.version === 0) await sync.runCycle();
        await fileTransfers.uploadNow(
          { ...file, mime: getMimeType(fileName) },
          { signal, onProgress },
        );
        createRecord(context, 'reportFile', { ...file, kind });
      });
      isUploaded = true;
      sync.requestSync();
      toast.success(t('exchange.uploaded'));
    } catch (error) {
      showFailure(error, getUploadErrorKey(error));
    } finally {
      if (!isUploaded) await files.remove(path);
    }
    return isUploaded;
  }

  async function downloadFile(file: ExchangedFile): Promise<string | undefined> {
    if (!isOnline && !file.isDownloaded) {
      toast.error(t('exchange.error.downloadOffline'));
      return undefined;
    }
    try {
      const path = await runTask(t('exchange.downloading'), ({ signal, showProgress }) =>
        fileTransfers.ensureLocalFile(file, {
          signal,
          onProgress: (fraction) => showProgress(file.fileName, fraction),
        }),
      );
      const exportPath = await prepareExportPath(files, file.fileName);
      await files.copyFromUri(await files.getUri(path), exportPath);
      return exportPath;
    } catch (error) {
      showFailure(error, getDownloadErrorKey(error));
      return undefined;
    }
  }

  return { checkCanUpload, uploadFile, downloadFile, progressSheet };
}
