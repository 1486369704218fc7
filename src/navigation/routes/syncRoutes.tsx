import { ConflictsScreen } from '@/screens/Sync/ConflictsScreen';
import { SyncScreen } from '@/screens/Sync/SyncScreen';

import { Stack } from '../stack';

export type SyncParamList = {
  Sync: undefined;
  Conflicts: undefined;
};

export function renderSyncRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Conflicts" component={ConflictsScreen} />
    </Stack.Group>
  );
}
