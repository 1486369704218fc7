import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { isAdmin } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useSyncStatus } from '@/store/useSyncStatus';

/** Says why people cannot be managed now, if they cannot. */
export function ReadOnlyNotice() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isOnline = useSyncStatus((status) => status.isOnline);

  if (!isAdmin(user)) return <Notice tone="accent" icon="eye" title={t('people.viewOnly')} />;
  if (isOnline) return null;
  return (
    <Notice icon="lock" title={t('people.offlineTitle')} message={t('people.offlineMessage')} />
  );
}
