import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/navigation/stack';

import { PartForm } from './components/PartForm';

export function PartEditorScreen({ navigation, route }: ScreenProps<'PartEditor'>) {
  const { projectId, ...target } = route.params;
  const project = useRecord('project', projectId);
  if (!project) return <UnavailableScreen />;
  return (
    <PartForm
      presentation="screen"
      project={project}
      target={target}
      onTargetChange={(next) => navigation.setParams(next)}
    />
  );
}
