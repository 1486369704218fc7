import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';

interface LeaveGuardOptions {
  isDirty: boolean;
  /** Read at the moment of leaving, because a save can be newer than the last render. */
  hasChanges(): boolean;
  discardChanges(): void;
}

/** Returns a function that resolves to true when the user agrees to discard unsaved input. */
export function useDiscardQuestion(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('action.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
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
  const navigation = useNavigation();
  const askToDiscard = useDiscardQuestion();

  async function confirmDiscard(): Promise<boolean> {
    if (!hasChanges()) return true;
    const isConfirmed = await askToDiscard();
    if (isConfirmed) discardChanges();
    return isConfirmed;
  }

  usePreventRemove(isDirty, ({ data }) => {
    void confirmDiscard().then((canLeave) => canLeave && navigation.dispatch(data.action));
  });

  return confirmDiscard;
}
