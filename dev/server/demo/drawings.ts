import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Drawing } from '@/domain/entities';

import type { ApiSession } from '../ApiSession';

const ASSET_DIRECTORY = path.join(__dirname, 'assets');
const RASTER_SIZE = { widthPx: 3000, heightPx: 2121 };

export const FLOOR_PLANS_PATH = path.join(ASSET_DIRECTORY, 'floor-plans.pdf');

/** Imports the first `pageCount` pages of floor-plans.pdf as the drawings of 1F, 2F and 3F. */
export async function seedDrawings(
  api: ApiSession,
  projectId: string,
  pageCount: 1 | 2 | 3 = 1,
): Promise<Drawing[]> {
  async function uploadAsset(name: string, mime: string): Promise<string> {
    const bytes = await readFile(path.join(ASSET_DIRECTORY, name));
    return api.uploadFile(projectId, { name, mime, bytes });
  }

  const fileKey = await uploadAsset('floor-plans.pdf', 'application/pdf');
  const drawings = await Promise.all(
    Array.from({ length: pageCount }, async (_, pageIndex) => ({
      projectId,
      name: `${pageIndex + 1}F floor plan`,
      floor: `${pageIndex + 1}F`,
      fileKey,
      mime: 'application/pdf',
      pageIndex,
      rasterFileKey: await uploadAsset(`page-${pageIndex + 1}.jpg`, 'image/jpeg'),
      thumbnailFileKey: await uploadAsset(`thumbnail-${pageIndex + 1}.jpg`, 'image/jpeg'),
      ...RASTER_SIZE,
    })),
  );
  return api.createRecords('drawing', drawings);
}
