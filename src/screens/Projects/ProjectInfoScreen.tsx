import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import type { Project, ProjectStatus } from '@/domain/entities';
import { isAdmin, isCompanyMember, isProjectReadOnly } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/navigation/stack';
import { deleteRecord, updateRecord } from '@/repositories/records';

import { ArchivedNotice } from './components/ArchivedNotice';
import { DeleteProjectSheet } from './components/DeleteProjectSheet';
import { ProjectFacts } from './components/ProjectFacts';
import { StatusField } from './components/StatusField';

export function ProjectInfoScreen({ navigation, route }: ScreenProps<'ProjectInfo'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { user, context } = useAccount();
  const project = useRecord('project', projectId);
  const [isDeleting, setIsDeleting] = useState(false);
  const changeStatus = useAction('project.status', (current: Project, status: ProjectStatus) =>
    updateRecord(context, 'project', current, { status }),
  );
  const deleteProject = useAction('project.delete', (current: Project) => {
    deleteRecord(context, 'project', current);
    setIsDeleting(false);
    toast.success(t('projects.deletion.done'));
    navigation.popToTop();
  });
  if (!project) return <UnavailableScreen />;

  const isReadOnly = isProjectReadOnly(project);
  const canEdit = isCompanyMember(user) && !isReadOnly;
  return (
    <Screen
      title={t('projects.details')}
      subtitle={project.name}
      actions={
        canEdit && (
          <IconButton
            icon="edit-2"
            label={t('projects.edit')}
            onPress={() => navigation.navigate('ProjectEditor', { projectId })}
          />
        )
      }
    >
      <ScrollColumn>
        {isReadOnly && <ArchivedNotice project={project} />}
        {canEdit && (
          <Card>
            <StatusField
              value={project.status}
              onChange={(status) => changeStatus.run(project, status)}
            />
          </Card>
        )}
        <ProjectFacts project={project} hasStatus={!canEdit} />
        {canEdit && isAdmin(user) && (
          <Button
            variant="dangerLink"
            icon="trash-2"
            label={t('projects.deletion.action')}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </ScrollColumn>
      {isDeleting && (
        <DeleteProjectSheet
          projectName={project.name}
          onDelete={() => deleteProject.run(project)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
