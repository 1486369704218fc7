import type { Drawing } from '@/domain/entities';

import { useFileUri, type FileState } from './useFileUri';

/** Resolves the image of a drawing. It warns before a download when storage is low. */
export function useDrawingRaster(drawing: Drawing | undefined): FileState {
  const file = drawing && { fileKey: drawing.rasterFileKey, projectId: drawing.projectId };
  return useFileUri(file, { shouldCheckStorage: true });
}
