import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/store/useSession';
import { useSyncStatus } from '@/store/useSyncStatus';

export function SignOutButton() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOut = useSession((session) => session.signOut);
  const unsentCount = useSyncStatus((status) => status.pendingCount + status.notSentCount);

  const { run } = useAction('account.signOut', async () => {
    const hasUnsentWork = unsentCount > 0;
    const isConfirmed = await confirm({
      title: hasUnsentWork
        ? t('people.account.unsentTitle', { count: unsentCount })
        : t('people.account.signOutTitle'),
      message: t(hasUnsentWork ? 'people.account.unsentMessage' : 'people.account.signOutMessage'),
      confirmLabel: t(hasUnsentWork ? 'people.account.signOutAnyway' : 'people.account.signOut'),
      isDestructive: hasUnsentWork,
    });
    if (isConfirmed) await signOut();
  });

  return (
    <Button variant="secondary" icon="log-out" label={t('people.account.signOut')} onPress={run} />
  );
}
