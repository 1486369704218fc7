import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/navigation/stack';

import { PartForm } from './components/PartForm';

export function PartEditorScreen({ navigation, route }: ScreenProps<'PartEditor'>) {
  const { projectId, ...target } = route.params;
  if (!useRecord('project', projectId)) return <UnavailableScreen />;
  return (
    <PartForm
      presentation="screen"
      projectId={projectId}
      target={target}
      onTargetChange={(next) => navigation.setParams(next)}
    />
  );
}
