import { AddRoomsScreen } from '@/screens/Plan/AddRoomsScreen';
import { PartEditorScreen } from '@/screens/Plan/PartEditorScreen';
import type { PartTarget } from '@/screens/Plan/partTarget';
import { PlanImportScreen } from '@/screens/Plan/PlanImportScreen';

import { Stack } from '../stack';

export type PlanParamList = {
  PartEditor: { projectId: string } & PartTarget;
  AddRooms: { projectId: string; floor?: string };
  PlanImport: { projectId: string };
};

export function renderPlanRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="PartEditor" component={PartEditorScreen} />
      <Stack.Screen name="AddRooms" component={AddRoomsScreen} />
      <Stack.Screen name="PlanImport" component={PlanImportScreen} />
    </Stack.Group>
  );
}
