import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { useSyncStatus } from '@/store/useSyncStatus';

/** The state of the connection, the way to the conflicts, and the all-clear. */
export function SyncSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const failure = useSyncStatus((status) => status.failure);
  const isClockWrong = useSyncStatus((status) => status.isClockWrong);
  const conflictCount = useSyncStatus((status) => status.conflictCount);
  const isUpToDate = useSyncStatus((status) => status.pendingCount + status.notSentCount === 0);

  return (
    <>
      {!isOnline && (
        <Notice
          icon="cloud-off"
          title={t('sync.offlineTitle')}
          message={t('sync.offlineMessage')}
        />
      )}
      {isOnline && failure && (
        <Notice
          tone="danger"
          title={t(`sync.failure.${failure}.title`)}
          message={t(`sync.failure.${failure}.message`)}
        />
      )}
      {isClockWrong && (
        <Notice
          tone="warning"
          icon="clock"
          title={t('sync.wrongClockTitle')}
          message={t('sync.wrongClockMessage')}
        />
      )}
      {conflictCount > 0 && (
        <Card isList>
          <ListRow
            icon="git-merge"
            tone="danger"
            title={t('syncBar.conflicts', { count: conflictCount })}
            subtitle={t('sync.conflicts.summary')}
            onPress={() => navigation.navigate('Conflicts')}
          />
        </Card>
      )}
      {isUpToDate && (
        <EmptyState
          icon="check"
          tone="success"
          title={t('sync.upToDateTitle')}
          message={t('sync.upToDateMessage')}
        />
      )}
    </>
  );
}
