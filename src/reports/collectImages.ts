import type { Drawing } from '@/domain/entities';

import { parseJpeg, type JpegImage } from './files/jpeg';
import type { ReportImages, ReportModel } from './reportModel';

const PARALLEL_PHOTO_COUNT = 6;

export interface ImageProgress {
  stage: 'maps' | 'photos';
  number: number;
  total: number;
  /** The share of all work that is done. */
  fraction: number;
}

/** Each function resolves to undefined when its file cannot be obtained. */
export interface ImageSources {
  renderMap(drawing: Drawing): Promise<JpegImage | undefined>;
  readFile(fileKey: string): Promise<Uint8Array | undefined>;
}

/** Rendering a map takes about as long as reading this many photos. */
const MAP_WEIGHT = 20;

/** Gathers the images of `model`. Stops early, with those that it has, once `signal` is aborted. */
export async function collectImages(
  { maps, photos }: ReportModel,
  sources: ImageSources,
  signal: AbortSignal,
  onProgress: (progress: ImageProgress) => void,
): Promise<ReportImages> {
  const images = new Map<string, JpegImage>();
  const mapWork = maps.length * MAP_WEIGHT;
  const totalWork = mapWork + photos.length;

  for (const [index, { drawing }] of maps.entries()) {
    if (signal.aborted) return images;
    onProgress({
      stage: 'maps',
      number: index + 1,
      total: maps.length,
      fraction: (index * MAP_WEIGHT) / totalWork,
    });
    const image = await sources.renderMap(drawing);
    if (image) images.set(drawing.id, image);
  }

  for (let index = 0; index < photos.length; index += PARALLEL_PHOTO_COUNT) {
    if (signal.aborted) return images;
    onProgress({
      stage: 'photos',
      number: index + 1,
      total: photos.length,
      fraction: (mapWork + index) / totalWork,
    });
    await Promise.all(
      photos.slice(index, index + PARALLEL_PHOTO_COUNT).map(async ({ photo }) => {
        const bytes = await sources.readFile(photo.thumbnailFileKey);
        const image = bytes && parseJpeg(bytes);
        if (image) images.set(photo.id, image);
      }),
    );
  }
  return images;
}
