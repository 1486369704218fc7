import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';

interface LeaveGuardOptions {
  isDirty: boolean;
  /** Read at the moment of leaving, because a save can be newer than the last render. */
  hasChanges(): boolean;
  discardChanges(): void;
}

/**
 * Asks before the screen closes with unsaved input. Returns the same question as a function, which
 * resolves to true when there is nothing left to lose.
 */
export function useLeaveGuard({
  isDirty,
  hasChanges,
  discardChanges,
}: LeaveGuardOptions): () => Promise<boolean> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<boolean> {
    if (!hasChanges()) return true;
    const isConfirmed = await confirm({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('action.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) discardChanges();
    return isConfirmed;
  }

  usePreventRemove(isDirty, ({ data }) => {
    void confirmDiscard().then((canLeave) => canLeave && navigation.dispatch(data.action));
  });

  return confirmDiscard;
}
