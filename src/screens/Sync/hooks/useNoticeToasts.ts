import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { BELOW_HEADER_TOASTER_ID, renderToastAction } from '@/components/shared/Toasts';
import { useAccountRuntime } from '@/hooks/useAccountRuntime';
import type { SyncNotice, SyncOutcome } from '@/sync/cycle';

const WARNING_DURATION_MS = 10_000;
const OUTCOME_TOAST_ID = 'syncOutcome';

/** Tells the user what a sync did to their work. */
export function useNoticeToasts(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync, status } = useAccountRuntime();
  const [lastingToastIds] = useState(() => new Set<string | number>());

  // These toasts name the account's projects and lead to its screens, so they end with it.
  useEffect(() => () => lastingToastIds.forEach((id) => toast.dismiss(id)), [lastingToastIds]);

  function showWarning(title: string, options: { hasNotSent: boolean; id?: string }): void {
    const toastId = toast.warning(title, {
      id: options.id,
      toasterId: BELOW_HEADER_TOASTER_ID,
      duration: WARNING_DURATION_MS,
      description: options.hasNotSent ? t('sync.notice.keptInNotSent') : undefined,
      action: renderToastAction(t('action.show'), () => {
        toast.dismiss(toastId);
        navigation.navigate('Sync');
      }),
    });
    lastingToastIds.add(toastId);
  }

  function showRenumbering(numbers: { previous: number; current: number }[]): void {
    const first = Math.min(...numbers.map(({ current }) => current));
    const title =
      numbers.length === 1
        ? t('sync.notice.renumbered', { ...numbers[0] })
        : t('sync.notice.renumberedMany', { count: numbers.length, first });
    // The number may already be written on a sample bag, so the toast waits to be dismissed.
    const toastId = toast.info(title, {
      toasterId: BELOW_HEADER_TOASTER_ID,
      description: t('sync.notice.renumberedReason'),
      duration: Infinity,
      closeButton: true,
    });
    lastingToastIds.add(toastId);
  }

  function showOutcome(outcome: SyncOutcome): void {
    const options = { id: OUTCOME_TOAST_ID, toasterId: BELOW_HEADER_TOASTER_ID };
    if (outcome === 'offline') toast.warning(t('sync.notice.offline'), options);
    const { failure } = status.getState();
    if (outcome === 'failed' && failure) {
      const description = t(`sync.failure.${failure}.message`);
      toast.error(t(`sync.failure.${failure}.title`), { ...options, description });
    }
  }

  const showNotice = useEffectEvent((notice: SyncNotice) => {
    switch (notice.type) {
      case 'renumbered':
        return showRenumbering(notice.numbers);
      case 'refused':
        return showWarning(t('sync.notice.refused', { count: notice.count }), { hasNotSent: true });
      case 'purged':
        return showWarning(t('sync.notice.purged', { projectName: notice.projectName }), {
          hasNotSent: notice.notSentCount > 0,
        });
      case 'serverRestored':
        return showWarning(t('sync.notice.serverRestored'), {
          hasNotSent: notice.notSentCount > 0,
        });
      case 'manualSyncFinished':
        return showOutcome(notice.outcome);
    }
  });
  useEffect(() => sync.subscribeToNotices((notice) => showNotice(notice)), [sync]);

  const showUploadFailure = useEffectEvent(() =>
    showWarning(t('sync.notice.uploadFailed'), { hasNotSent: false, id: 'uploadFailed' }),
  );
  const showWrongClock = useEffectEvent(() =>
    showWarning(t('sync.wrongClockTitle'), { hasNotSent: false, id: 'wrongClock' }),
  );
  const showStorageFull = useEffectEvent(() => showOutcome('failed'));
  useEffect(
    () =>
      status.subscribe((current, previous) => {
        if (current.failedUploadCount > previous.failedUploadCount) showUploadFailure();
        if (current.isClockWrong && !previous.isClockWrong) showWrongClock();
        if (current.failure === 'storageFull' && previous.failure !== 'storageFull')
          showStorageFull();
      }),
    [status],
  );
}
