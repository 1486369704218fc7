/** Rasterizes staged pages and stores them as drawings. */
import type { ViewCapture } from '@/components/capture/useViewCapture';
import { FileBatch } from '@/components/files/FileBatch';
import { RASTER_FORMAT, THUMBNAIL_FORMAT } from '@/config/images';
import type { DrawingLabel } from '@/domain/drawingLabel';
import type { EditableFields } from '@/domain/entities';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { Account } from '@/hooks/useAccount';
import type { ImageFile } from '@/platform/media';
import { createRecord } from '@/repositories/records';

import {
  createTemporaryPath,
  stageImage,
  type ImportPage,
  type ImportWorkspace,
  type StagedFile,
} from './stageFiles';

const JPEG_MIME = 'image/jpeg';

export interface PagePreview {
  uri?: string;
  lines: string[];
}

/** The picture of a PDF page is also the thumbnail of its drawing. */
export async function createPreview(
  workspace: ImportWorkspace,
  page: ImportPage,
): Promise<Required<PagePreview>> {
  const { file, pageIndex } = page;
  if (file.raster) return { uri: await workspace.files.getUri(file.path), lines: [] };
  const lines = await workspace.rasterizer.readPageText(file.path, pageIndex);
  return { uri: (await renderPdfPage(workspace, page, THUMBNAIL_FORMAT)).uri, lines };
}

async function renderPdfPage(
  workspace: ImportWorkspace,
  { file, pageIndex }: ImportPage,
  { maxLongEdge, quality }: typeof RASTER_FORMAT,
): Promise<ImageFile> {
  const outputPath = createTemporaryPath(workspace);
  const options = { longEdge: maxLongEdge, quality, outputPath };
  const size = await workspace.rasterizer.renderPage(file.path, pageIndex, options);
  return { ...size, uri: await workspace.files.getUri(outputPath) };
}

async function createThumbnail(workspace: ImportWorkspace, raster: ImageFile): Promise<ImageFile> {
  return stageImage(workspace, await workspace.images.convertToJpeg(raster.uri, THUMBNAIL_FORMAT));
}

interface ImportOptions {
  workspace: ImportWorkspace;
  account: Account;
  projectId: string;
  pages: ImportPage[];
  /** The previews that are already drawn, by the key of their page. */
  previews: Record<string, PagePreview>;
  signal: AbortSignal;
  captureElement: ViewCapture['captureElement'];
  getLabel(page: ImportPage, lines: string[]): DrawingLabel;
  onPageStart(page: ImportPage, index: number): void;
}

/** Imports all of `pages` or none. Resolves to false when `signal` cancelled the import. */
export async function importPages(options: ImportOptions): Promise<boolean> {
  const { workspace, account, projectId, pages, signal } = options;
  const batch = new FileBatch(account, workspace.files, projectId);
  const originalKeys = new Map<StagedFile, string>();
  const drawings: EditableFields<'drawing'>[] = [];

  for (const [index, page] of pages.entries()) {
    const { file, pageIndex } = page;
    options.onPageStart(page, index);
    const preview = await getPreview(options, page);
    const raster = await rasterizePage(options, page);
    const thumbnail = file.raster ? await createThumbnail(workspace, raster) : preview;
    if (signal.aborted) return false;

    if (!file.raster && !originalKeys.has(file)) {
      const uri = await workspace.files.getUri(file.path);
      const fileName = [...file.name].slice(-MAX_NAME_LENGTH).join('');
      originalKeys.set(file, batch.addFile(uri, fileName, file.mime));
    }
    const rasterFileKey = batch.addFile(raster.uri, `page-${pageIndex + 1}.jpg`);
    drawings.push({
      ...options.getLabel(page, preview.lines),
      projectId,
      pageIndex,
      // An image is kept only as its raster, which every device can decode.
      fileKey: originalKeys.get(file) ?? rasterFileKey,
      mime: file.raster ? JPEG_MIME : file.mime,
      rasterFileKey,
      thumbnailFileKey: batch.addFile(thumbnail.uri, `page-${pageIndex + 1}-small.jpg`),
      widthPx: raster.width,
      heightPx: raster.height,
    });
  }

  await batch.commit(() =>
    drawings.forEach((fields) => createRecord(account.context, 'drawing', fields)),
  );
  return true;
}

async function getPreview(
  { workspace, previews }: ImportOptions,
  page: ImportPage,
): Promise<Required<PagePreview>> {
  const { uri, lines = [] } = previews[page.key] ?? {};
  return uri ? { uri, lines } : createPreview(workspace, page);
}

async function rasterizePage(
  { workspace, captureElement }: ImportOptions,
  page: ImportPage,
): Promise<ImageFile> {
  const { raster, mime, path } = page.file;
  if (!raster) return renderPdfPage(workspace, page, RASTER_FORMAT);
  if (mime === JPEG_MIME) return raster;
  // A JPEG encoder turns transparency black, which would hide the lines of a CAD export.
  const flattenedRaster = await captureElement({
    imageUri: await workspace.files.getUri(path),
    widthPx: raster.width,
    heightPx: raster.height,
    quality: RASTER_FORMAT.quality,
  });
  return stageImage(workspace, flattenedRaster);
}
