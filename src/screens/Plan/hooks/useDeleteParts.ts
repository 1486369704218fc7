import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import type { Part } from '@/domain/entities';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { countPartAttachments, deleteParts } from '@/repositories/parts';

/** Returns a function that deletes `parts` after a confirmation that counts what goes with them. */
export function useDeleteParts(
  projectId: string,
): (name: string, parts: Part[], onDeleted: () => void) => Promise<void> {
  const { t } = useTranslation();
  const { context } = useAccount();
  const confirm = useConfirm();
  return useAction('plan.delete', async (name: string, parts: Part[], onDeleted: () => void) => {
    const { photoCount, plotCount } = countPartAttachments(context.database, projectId, parts);
    const isConfirmed = await confirm({
      title: t('plan.deleteTitle', { name }),
      message: t('plan.deleteMessage', {
        parts: t('plan.partCount', { count: parts.length }),
        surveyedCount: parts.filter((part) => part.judgement !== 'unsurveyed').length,
        photos: t('plan.photoCount', { count: photoCount }),
        plots: t('plan.plotCount', { count: plotCount }),
      }),
      confirmLabel: t('action.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteParts(context, parts);
    onDeleted();
  }).run;
}
