import type { PickedFile } from '@/platform/media';

import { Stack } from '../stack';

export type MediaParamList = {
  Camera: { partId: string };
  PhotoViewer: { partId: string; photoId: string };
  DrawingImport: { projectId: string; files: PickedFile[] };
  DrawingEditor: { drawingId: string };
  DrawingViewer: { drawingId: string };
};

export function renderMediaRoutes() {
  return <Stack.Group>{null}</Stack.Group>;
}
