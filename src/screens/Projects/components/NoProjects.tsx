import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { EmptyState, LoadingState } from '@/components/shared/EmptyState';
import { isCompanyMember } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useSyncStatus } from '@/store/useSyncStatus';

/** Tells an account without projects from a device that has not received them yet. */
export function NoProjects({ onCreate }: { onCreate(): void }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const hasSynced = useSyncStatus((status) => status.lastSyncedAt !== null);
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const createButton = isCompanyMember(user) && (
    <Button icon="plus" label={t('projects.new')} onPress={onCreate} />
  );

  if (!hasSynced && isSyncing) return <LoadingState message={t('projects.firstSync')} />;
  if (!hasSynced) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title={t('projects.notLoadedTitle')}
        message={t('projects.notLoadedMessage')}
      >
        {createButton}
      </EmptyState>
    );
  }
  if (!createButton) {
    return (
      <EmptyState
        icon="folder"
        title={t('projects.partnerEmptyTitle')}
        message={t('projects.partnerEmptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="folder-plus"
      title={t('projects.emptyTitle')}
      message={t('projects.emptyMessage')}
    >
      {createButton}
    </EmptyState>
  );
}
