/** Copies picked files to a working directory and checks that they can be imported. */
import { removeCacheFiles } from '@/components/files/removeCacheFiles';
import { RASTER_FORMAT } from '@/config/images';
import { MAX_FILE_BYTES, MAX_PDF_PAGE_COUNT } from '@/domain/limits';
import type { ImageFile, PickedFile } from '@/platform/media';
import { PdfError, type PdfRasterizerHandle } from '@/platform/pdfRasterizer';
import type { Services } from '@/platform/services';

export const PDF_MIME = 'application/pdf';

export interface ImportWorkspace extends Pick<
  Services,
  'files' | 'images' | 'reporter' | 'createId'
> {
  rasterizer: PdfRasterizerHandle;
  /** The `FileStore` directory of this import's temporary files. */
  directory: string;
}

export interface StagedFile {
  name: string;
  mime: string;
  path: string;
  pageCount: number;
  /** The upright JPEG of an image file. A PDF has none. */
  raster?: ImageFile;
}

export interface ImportPage {
  key: string;
  file: StagedFile;
  pageIndex: number;
}

type RefusalReason =
  'tooLarge' | 'tooManyPages' | 'passwordProtected' | 'damaged' | 'unsupported' | 'unreadable';

export interface RefusedFile {
  name: string;
  reason: RefusalReason;
}

export interface StagingResult {
  pages: ImportPage[];
  refusedFiles: RefusedFile[];
}

export function createTemporaryPath({ directory, createId }: ImportWorkspace): string {
  return `${directory}/${createId()}`;
}

/** Moves an image from the cache to the working directory, so that it is removed with it. */
export async function stageImage(workspace: ImportWorkspace, image: ImageFile): Promise<ImageFile> {
  const path = createTemporaryPath(workspace);
  await workspace.files.copyFromUri(image.uri, path);
  removeCacheFiles(workspace, [image.uri]);
  return { ...image, uri: await workspace.files.getUri(path) };
}

export async function stageFiles(
  workspace: ImportWorkspace,
  pickedFiles: PickedFile[],
): Promise<StagingResult> {
  // Every file is copied before any is opened, because a picker's URI can be short-lived.
  const copies = await Promise.all(pickedFiles.map((picked) => copyFile(workspace, picked)));
  const result: StagingResult = { pages: [], refusedFiles: [] };
  for (const { picked, path } of copies) {
    const file = path ? await inspectFile(workspace, picked, path) : 'unreadable';
    if (typeof file === 'string') {
      result.refusedFiles.push({ name: picked.name, reason: file });
      if (path) await workspace.files.remove(path);
      continue;
    }
    for (let pageIndex = 0; pageIndex < file.pageCount; pageIndex += 1) {
      result.pages.push({ key: workspace.createId(), file, pageIndex });
    }
  }
  return result;
}

async function copyFile(
  workspace: ImportWorkspace,
  picked: PickedFile,
): Promise<{ picked: PickedFile; path?: string }> {
  const path = createTemporaryPath(workspace);
  try {
    await workspace.files.copyFromUri(picked.uri, path);
    return { picked, path };
  } catch (error) {
    workspace.reporter.recordError(error, 'drawing.copy');
    return { picked };
  } finally {
    removeCacheFiles(workspace, [picked.uri]);
  }
}

async function inspectFile(
  workspace: ImportWorkspace,
  { name, mime }: PickedFile,
  path: string,
): Promise<StagedFile | RefusalReason> {
  const { files, images, rasterizer, reporter } = workspace;
  const isPdf = mime === PDF_MIME || name.toLowerCase().endsWith('.pdf');
  if (((await files.getSize(path)) ?? 0) > MAX_FILE_BYTES) return 'tooLarge';
  if (!isPdf && !mime.startsWith('image/')) return 'unsupported';
  try {
    if (!isPdf) {
      const raster = await images.convertToJpeg(await files.getUri(path), RASTER_FORMAT);
      return { name, mime, path, pageCount: 1, raster: await stageImage(workspace, raster) };
    }
    const pageCount = await rasterizer.countPages(path);
    if (pageCount === 0) return 'damaged';
    return pageCount > MAX_PDF_PAGE_COUNT
      ? 'tooManyPages'
      : { name, mime: PDF_MIME, path, pageCount };
  } catch (error) {
    if (error instanceof PdfError && error.code !== 'renderFailed') return error.code;
    reporter.recordError(error, 'drawing.open');
    return isPdf ? 'unreadable' : 'damaged';
  }
}
