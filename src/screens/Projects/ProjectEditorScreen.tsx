import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { DateField } from '@/components/shared/form/DateField';
import { FieldRow } from '@/components/shared/form/FieldFrame';
import { FormField, FormTextField } from '@/components/shared/form/FormField';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import { toCalendarDate } from '@/domain/calendarDate';
import type { Project } from '@/domain/entities';
import { getProjectValues, projectSchema } from '@/domain/project';
import { useAccount } from '@/hooks/useAccount';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useRecord } from '@/hooks/useRecord';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { ScreenProps } from '@/navigation/stack';
import { useServices } from '@/platform/ServicesContext';
import { formatProjectKey } from '@/repositories/localValues';
import { getRecord } from '@/repositories/records';
import { saveRecord } from '@/repositories/saveRecord';
import { layout } from '@/theme/layout';

import { BuildingFields } from './components/BuildingFields';
import { ClientField } from './components/ClientField';
import { PartnerField } from './components/PartnerField';
import { ProjectFooterBar } from './components/ProjectFooterBar';
import { StatusField } from './components/StatusField';

export function ProjectEditorScreen({ navigation, route }: ScreenProps<'ProjectEditor'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { clock } = useServices();
  const { context } = useAccount();
  const project = useLastDefined(useRecord('project', projectId));
  const { control, scroller, submit } = useRecordForm({
    draftKey: projectId ? formatProjectKey(projectId, 'project') : 'project:new',
    record: project,
    // The chosen client can be deleted while the form or its draft exists.
    schema: projectSchema.refine(
      ({ clientId }) => getRecord(context.database, 'client', clientId),
      {
        path: ['clientId'],
        message: 'projects.error.client',
      },
    ),
    getValues: (record) => getProjectValues(record, toCalendarDate(clock.now())),
    save: (fields, opened) => saveRecord(context, 'project', opened, fields),
  });
  if (projectId && !project) return <UnavailableScreen />;

  function openProject(saved: Project) {
    if (projectId) navigation.popTo('ProjectDetail', { projectId });
    else navigation.replace('ProjectDetail', { projectId: saved.id });
  }

  return (
    <Screen title={t(projectId ? 'projects.edit' : 'projects.new')} subtitle={project?.name}>
      <ScrollColumn scroller={scroller}>
        <Card>
          <FormTextField control={control} name="name" label={t('projectField.name')} />
          <FormField
            control={control}
            name="clientId"
            render={(field) => <ClientField {...field} />}
          />
          <FormTextField
            control={control}
            name="siteAddress"
            label={t('projectField.siteAddress')}
          />
        </Card>
        <SectionHeader title={t('projects.section.building')} />
        <BuildingFields control={control} />
        <SectionHeader title={t('projects.section.survey')} />
        <Card>
          <FieldRow minFieldWidth={220}>
            <FormField
              control={control}
              name="surveyFrom"
              render={(field) => <DateField {...field} label={t('projectField.surveyFrom')} />}
            />
            <FormField
              control={control}
              name="surveyTo"
              render={(field) => (
                <DateField {...field} isOptional label={t('projectField.surveyTo')} />
              )}
            />
          </FieldRow>
          <FormField
            control={control}
            name="status"
            render={(field) => <StatusField {...field} />}
          />
          <FormField
            control={control}
            name="partnerCompanyIds"
            render={(field) => <PartnerField {...field} />}
          />
        </Card>
      </ScrollColumn>
      <ProjectFooterBar project={project}>
        <Button
          label={t('projects.save')}
          onPress={() => submit(openProject)}
          style={layout.fill}
        />
      </ProjectFooterBar>
    </Screen>
  );
}
