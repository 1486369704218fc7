import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

import { useAccount } from '@/hooks/useAccount';
import type { PickedFile } from '@/platform/media';
import type { PdfRasterizerHandle } from '@/platform/pdfRasterizer';
import { useServices } from '@/platform/ServicesContext';

import { createPreview, type PagePreview } from '../import/importPages';
import { stageFiles, type ImportWorkspace, type StagingResult } from '../import/stageFiles';

export interface StagedPages extends StagingResult {
  workspace: ImportWorkspace;
}

/** Stages `pickedFiles` once, and removes the working directory when the screen closes. */
export function useStagedPages(
  pickedFiles: PickedFile[],
  rasterizer: RefObject<PdfRasterizerHandle | null>,
): StagedPages | undefined {
  const { files, images, reporter, createId } = useServices();
  const { fileTransfers } = useAccount();
  const [staged, setStaged] = useState<StagedPages>();

  const startStaging = useEffectEvent(() => {
    if (!rasterizer.current) throw new Error('useStagedPages requires a mounted PdfRasterizer');
    const parentDirectory = `${fileTransfers.getAccountDirectory()}/import`;
    const directory = `${parentDirectory}/${createId()}`;
    const workspace = {
      files,
      images,
      reporter,
      createId,
      directory,
      rasterizer: rasterizer.current,
    };

    // The parent directory can hold the files of an import during which the app was ended.
    const staging = files
      .remove(parentDirectory)
      .then(() => stageFiles(workspace, pickedFiles))
      .catch((error: unknown): StagingResult => {
        reporter.recordError(error, 'drawing.stage');
        return {
          pages: [],
          refusedFiles: pickedFiles.map(({ name }) => ({ name, reason: 'unreadable' })),
        };
      })
      .then((result) => setStaged({ ...result, workspace }));

    return () => {
      staging
        .then(() => files.remove(directory))
        .catch((error: unknown) => reporter.recordError(error, 'drawing.cleanUp'));
    };
  });
  useEffect(() => startStaging(), []);

  return staged;
}

/** Renders the previews one after another. A page that cannot be drawn gets one without `uri`. */
export function usePagePreviews(
  { workspace, pages }: StagedPages,
  isPaused: boolean,
): Record<string, PagePreview> {
  const [previews, setPreviews] = useState<Record<string, PagePreview>>({});
  const nextPage = isPaused ? undefined : pages.find((page) => !previews[page.key]);

  useEffect(() => {
    if (!nextPage) return;
    let isCurrent = true;
    void createPreview(workspace, nextPage)
      .catch((error: unknown): PagePreview => {
        if (isCurrent) workspace.reporter.recordError(error, 'drawing.preview');
        return { lines: [] };
      })
      .then((preview) => setPreviews((current) => ({ ...current, [nextPage.key]: preview })));
    return () => {
      isCurrent = false;
    };
  }, [workspace, nextPage]);

  return previews;
}
