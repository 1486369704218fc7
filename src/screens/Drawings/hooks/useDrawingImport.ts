import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useViewCapture } from '@/components/capture/useViewCapture';
import {
  proposeFloor,
  proposeName,
  type DrawingLabel,
  type LabelWording,
} from '@/domain/drawingLabel';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { PdfError } from '@/platform/pdfRasterizer';

import { importPages } from '../import/importPages';
import type { ImportPage } from '../import/stageFiles';
import { useProjectFloors } from './useProjectFloors';
import { usePagePreviews, type StagedPages } from './useStagedPages';

/** The choice of pages, their names and floors, and the import itself. */
export function useDrawingImport(projectId: string, staged: StagedPages) {
  const { workspace, pages } = staged;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const floors = useProjectFloors(projectId);
  const { captureElement, captureHost } = useViewCapture();
  const [selectedPages, setSelectedPages] = useState(pages);
  const [edits, setEdits] = useState<Record<string, Partial<DrawingLabel>>>({});
  const [progress, setProgress] = useState<{ page: ImportPage; index: number }>();
  const [failedPage, setFailedPage] = useState<ImportPage>();
  const previews = usePagePreviews(staged, progress !== undefined);
  const abortController = useRef<AbortController>(null);
  const isImported = useRef(false);

  const wording: LabelWording = {
    nameFloorPlan: (floor) => t('drawings.import.proposedFloorName', { floor }),
    namePage: (name, pageNumber) => t('drawings.import.proposedPageName', { name, pageNumber }),
  };

  function getLabel(
    { key, file, pageIndex }: ImportPage,
    lines = previews[key]?.lines,
  ): DrawingLabel {
    const page = { fileName: file.name, pageIndex, pageCount: file.pageCount, lines: lines ?? [] };
    const floor = edits[key]?.floor ?? (lines ? proposeFloor(page, floors) : '');
    return { floor, name: edits[key]?.name ?? proposeName(page, floor, wording) };
  }

  const isDirty = Object.keys(edits).length > 0;
  useLeaveGuard({
    isDirty,
    hasChanges: () => isDirty && !isImported.current,
    discardChanges: () => undefined,
  });
  useEffect(() => () => abortController.current?.abort(), []);

  const submit = useAction('drawing.import', async () => {
    if (isImported.current) return;
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    let currentPage: ImportPage | undefined;
    setFailedPage(undefined);
    try {
      isImported.current = await importPages({
        ...{ workspace, account, projectId, previews, signal, captureElement, getLabel },
        pages: selectedPages,
        onPageStart(page, index) {
          currentPage = page;
          setProgress({ page, index });
        },
      });
    } catch (error) {
      // Closing the screen cancels the import and rejects the rasterizer's open request.
      if (signal.aborted) return;
      workspace.reporter.recordError(error, 'drawing.import');
      if (error instanceof PdfError) setFailedPage(currentPage);
      else toast.error(t('drawings.import.failed'));
    } finally {
      setProgress(undefined);
    }
    if (!isImported.current) return;
    toast.success(t('drawings.import.done', { count: selectedPages.length }));
    navigation.goBack();
  });

  return {
    floors,
    previews,
    selectedPages,
    progress,
    failedPage,
    captureHost,
    submit,
    getLabel,
    editLabel: ({ key }: ImportPage, changes: Partial<DrawingLabel>) =>
      setEdits({ ...edits, [key]: { ...edits[key], ...changes } }),
    togglePage: (toggledPage: ImportPage) =>
      setSelectedPages((current) =>
        pages.filter((page) => current.includes(page) !== (page === toggledPage)),
      ),
    toggleAll: () => setSelectedPages(selectedPages.length === pages.length ? [] : pages),
    cancel() {
      abortController.current?.abort();
      setProgress(undefined);
    },
  };
}
