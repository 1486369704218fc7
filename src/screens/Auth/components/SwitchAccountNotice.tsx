import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { useSession } from '@/store/useSession';

/** Warns when an e-mailed link was opened while someone is signed in. */
export function SwitchAccountNotice() {
  const { t } = useTranslation();
  const name = useSession((session) => session.account?.userStore.getState().displayName);
  if (name === undefined) return null;
  return (
    <Notice
      icon="user"
      title={t('auth.switchAccount.title', { name })}
      message={t('auth.switchAccount.message')}
    />
  );
}
