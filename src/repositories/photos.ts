import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { photos } from '@/db/schema';
import type { Photo } from '@/domain/entities';

/** Lists the photos of a part, oldest first. */
export function listPartPhotos(database: Database, partId: string): Photo[] {
  return database
    .select()
    .from(photos)
    .where(eq(photos.partId, partId))
    .orderBy(photos.takenAt, photos.id)
    .all();
}

export function listPhotoFileKeys(photo: Photo): string[] {
  return [photo.thumbnailFileKey, photo.fileKey];
}
