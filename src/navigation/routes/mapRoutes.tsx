import { DrawingPlotScreen } from '@/screens/Map/DrawingPlotScreen';
import { MapEditorScreen } from '@/screens/Map/MapEditorScreen';

import { Stack } from '../stack';

export type MapParamList = {
  /** Without `partId`, the screen steps through the unplotted parts. */
  DrawingPlot: { projectId: string; partId?: string; drawingId?: string };
  /** New impact areas are linked to `partId`. */
  MapEditor: { drawingId: string; partId?: string };
};

// The back swipe of iOS would take drags from the canvas.
const SCREEN_OPTIONS = { gestureEnabled: false };

export function renderMapRoutes() {
  return (
    <Stack.Group screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="DrawingPlot" component={DrawingPlotScreen} />
      <Stack.Screen name="MapEditor" component={MapEditorScreen} />
    </Stack.Group>
  );
}
