import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { EmptyState, LoadingState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import type { Project } from '@/domain/entities';
import type { PlannedPart } from '@/domain/plan';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/navigation/stack';
import { formatPlanFailure } from '@/planFiles/planMessages';
import { pickPlanFile, type PickedPlan } from '@/planFiles/pickPlanFile';
import { useServices } from '@/platform/ServicesContext';
import { addParts } from '@/repositories/parts';

import { ImportPreview } from './components/ImportPreview';
import { useExportPlan } from './hooks/useExportPlan';

export function PlanImportScreen({ navigation, route }: ScreenProps<'PlanImport'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const { context } = useAccount();
  const project = useRecord('project', projectId);
  const exportPlan = useExportPlan();
  const [picked, setPicked] = useState<PickedPlan | null>(null);

  const chooseFile = useAction('plan.import.read', async () =>
    setPicked((await pickPlanFile(services)) ?? picked),
  );
  const importParts = useAction('plan.import', async (plannedParts: PlannedPart[]) => {
    // The transaction blocks the JavaScript thread, so the button's spinner must be drawn first.
    await new Promise(requestAnimationFrame);
    if (!navigation.isFocused()) return;
    addParts(context, projectId, plannedParts);
    toast.success(t('plan.partsAdded', { count: plannedParts.length }));
    navigation.goBack();
  });
  if (!project) return <UnavailableScreen />;

  function renderBody(currentProject: Project) {
    if (chooseFile.isRunning) return <LoadingState message={t('plan.import.reading')} />;
    if (picked?.result.status === 'read') {
      return (
        <ImportPreview
          project={currentProject}
          plan={picked.result}
          isImporting={importParts.isRunning}
          onImport={importParts.run}
          onChooseFile={chooseFile.run}
        />
      );
    }
    const failure = picked?.result.failure;
    return (
      <ScrollColumn>
        <EmptyState
          icon={failure ? 'alert-triangle' : 'file-plus'}
          tone={failure ? 'danger' : 'accent'}
          title={t(failure ? 'plan.import.failureTitle' : 'plan.import.introTitle')}
          message={failure ? formatPlanFailure(t, failure) : t('plan.import.introMessage')}
        >
          <Button
            icon="folder"
            label={t(failure ? 'plan.import.chooseAnother' : 'plan.import.choose')}
            onPress={chooseFile.run}
          />
          <Button
            variant="link"
            label={t('plan.import.template')}
            onPress={() => exportPlan(currentProject, [])}
          />
        </EmptyState>
      </ScrollColumn>
    );
  }

  return (
    <Screen title={t('plan.import.action')} subtitle={picked?.fileName ?? project.name}>
      {renderBody(project)}
    </Screen>
  );
}
