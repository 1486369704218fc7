import type { PickedFile } from '@/platform/media';
import { CameraScreen } from '@/screens/Camera/CameraScreen';
import { PhotoViewerScreen } from '@/screens/Camera/PhotoViewerScreen';
import { DrawingImportScreen } from '@/screens/Drawings/DrawingImportScreen';
import { DrawingViewerScreen } from '@/screens/Drawings/DrawingViewerScreen';

import { Stack } from '../stack';

export type MediaParamList = {
  Camera: { partId: string };
  PhotoViewer: { partId: string; photoId: string };
  DrawingImport: { projectId: string; files: PickedFile[] };
  DrawingViewer: { drawingId: string };
};

/** The back swipe of iOS would take the drags that move the board, a photo or a drawing. */
const DRAG_SCREEN_OPTIONS = { gestureEnabled: false };
const DARK_SCREEN_OPTIONS = { ...DRAG_SCREEN_OPTIONS, animation: 'fade' } as const;

export function renderMediaRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Camera" component={CameraScreen} options={DARK_SCREEN_OPTIONS} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={DARK_SCREEN_OPTIONS}
      />
      <Stack.Screen name="DrawingImport" component={DrawingImportScreen} />
      <Stack.Screen
        name="DrawingViewer"
        component={DrawingViewerScreen}
        options={DRAG_SCREEN_OPTIONS}
      />
    </Stack.Group>
  );
}
