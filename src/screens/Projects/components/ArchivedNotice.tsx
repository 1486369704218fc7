import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Notice } from '@/components/shared/Notice';
import type { Project } from '@/domain/entities';
import { isAdmin } from '@/domain/permissions';
import { getDaysUntilRemoval } from '@/domain/project';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/platform/ServicesContext';
import { restoreProject } from '@/repositories/records';

export function ArchivedNotice({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { user, context } = useAccount();
  const restore = useAction('project.restore', () => {
    restoreProject(context, project);
    toast.success(t('projects.archived.restored'));
  });
  return (
    <Notice
      icon="archive"
      title={t('projects.archived.title')}
      message={t('projects.archived.message', {
        count: getDaysUntilRemoval(project.archivedAt, clock.now()),
      })}
      action={
        isAdmin(user) ? { label: t('projects.archived.restore'), onPress: restore.run } : undefined
      }
    />
  );
}
