import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ApiError } from '@/api/ApiError';
import { useMapImage } from '@/components/drawing/useMapImage';
import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import { toCalendarDate } from '@/domain/calendarDate';
import { LOW_STORAGE_BYTES } from '@/domain/limits';
import { useAccount } from '@/hooks/useAccount';
import type { Language } from '@/i18n/i18n';
import { useServices } from '@/platform/ServicesContext';
import { buildReport, getReportFileName } from '@/reports/buildReport';
import { collectImages, type ImageSources } from '@/reports/collectImages';
import { writeExportFile } from '@/reports/files/exportFile';
import type { ReportModel, SpreadsheetKind } from '@/reports/reportModel';
import { getLocalFile } from '@/repositories/localFiles';
import { countRemoteImages } from '@/repositories/reportData';
import { useSyncStatus } from '@/store/useSyncStatus';

import { useProgressTask, type TaskControls } from './useProgressTask';

/** The share of the progress bar that collecting images takes. */
const IMAGE_FRACTION = 0.8;

export interface GeneratedReport {
  kind: SpreadsheetKind;
  path: string;
  fileName: string;
  byteCount: number;
  missingImageCount: number;
}

interface ReportGenerator {
  /** Resolves to undefined when the user cancels, or after showing a failure. */
  generateReport(model: ReportModel, language: Language): Promise<GeneratedReport | undefined>;
  /** The progress sheet and the off-screen map surface. */
  generatorViews: ReactNode;
}

export function useReportGenerator(): ReportGenerator {
  const { t } = useTranslation();
  const { user, context, fileTransfers } = useAccount();
  const { files, clock, reporter } = useServices();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const confirm = useConfirm();
  const { renderMapImage, captureHost } = useMapImage();
  const { runTask, progressSheet } = useProgressTask();

  function createImageSources(projectId: string, signal: AbortSignal): ImageSources {
    let canDownload = isOnline;

    async function fetchPath(fileKey: string): Promise<string | undefined> {
      if (!canDownload && !getLocalFile(context.database, fileKey)) return undefined;
      try {
        return await fileTransfers.ensureLocalFile({ fileKey, projectId }, { signal });
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        // Each further request would wait for its own timeout.
        if (error.isOffline) canDownload = false;
        return undefined;
      }
    }

    return {
      async renderMap(drawing) {
        const path = await fetchPath(drawing.rasterFileKey);
        if (!path) return undefined;
        // One drawing that cannot be decoded becomes a marked gap, and the report is still made.
        return renderMapImage(drawing, await files.getUri(path)).catch((error: unknown) => {
          reporter.recordError(error, 'report.map');
          return undefined;
        });
      },
      async readFile(fileKey) {
        const path = await fetchPath(fileKey);
        return path ? files.readBytes(path) : undefined;
      },
    };
  }

  async function writeReport(
    model: ReportModel,
    language: Language,
    { signal, showProgress }: TaskControls,
  ): Promise<GeneratedReport | undefined> {
    const sources = createImageSources(model.project.id, signal);
    const images = await collectImages(
      model,
      sources,
      signal,
      ({ stage, number, total, fraction }) =>
        showProgress(t(`reports.progress.${stage}`, { number, total }), fraction * IMAGE_FRACTION),
    );
    showProgress(t('reports.progress.writing'), IMAGE_FRACTION);
    // Lets the message render before the layout occupies the JavaScript thread.
    await new Promise(requestAnimationFrame);
    if (signal.aborted) return undefined;

    const bytes = await buildReport({
      model,
      images,
      language,
      author: user,
      createdOn: toCalendarDate(clock.now()),
    });
    if (signal.aborted) return undefined;
    const fileName = getReportFileName({ model, language });
    const path = await writeExportFile(files, fileName, bytes);
    if (signal.aborted) return undefined;
    const missingImageCount = model.maps.length + model.photos.length - images.size;
    return { kind: model.kind, path, fileName, byteCount: bytes.length, missingImageCount };
  }

  async function confirmDownloads(model: ReportModel): Promise<boolean> {
    const { drawingCount, photoCount } = countRemoteImages(context.database, model);
    if (!isOnline || drawingCount + photoCount === 0) return true;
    if ((await files.getFreeBytes()) >= LOW_STORAGE_BYTES) return true;
    return confirm({
      title: t('reports.options.lowStorageTitle'),
      message: t('reports.options.lowStorageMessage'),
      confirmLabel: t('reports.options.lowStorageConfirm'),
    });
  }

  async function generateReport(
    model: ReportModel,
    language: Language,
  ): Promise<GeneratedReport | undefined> {
    try {
      if (!(await confirmDownloads(model))) return undefined;
      return await runTask(t(`reports.kind.${model.kind}`), (controls) =>
        writeReport(model, language, controls),
      );
    } catch (error) {
      reporter.recordError(error, 'report.generate');
      toast.error(t('reports.progress.failed'));
      return undefined;
    }
  }

  return {
    generateReport,
    generatorViews: (
      <>
        {captureHost}
        {progressSheet}
      </>
    ),
  };
}
