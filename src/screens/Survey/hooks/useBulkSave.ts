import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { FindingChange } from '@/domain/findings';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { saveBulkEdit, undoBulkEdit, type PartRevision } from '@/repositories/findings';

const UNDO_DURATION_MS = 15_000;

/** Returns a function that saves `changes`, offers to undo them, and then calls `onSaved`. */
export function useBulkSave(onSaved: () => void): (changes: FindingChange[]) => Promise<void> {
  const { t } = useTranslation();
  const { context } = useAccount();

  const undo = useAction('survey.undo', (revisions: PartRevision[]) => {
    const restoredCount = undoBulkEdit(context, revisions);
    const skippedCount = revisions.length - restoredCount;
    toast.success(t('survey.bulk.undone', { count: restoredCount }), {
      description:
        skippedCount > 0 ? t('survey.bulk.undoSkipped', { count: skippedCount }) : undefined,
    });
  });

  const save = useAction('survey.bulkEdit', (changes: FindingChange[]) => {
    const revisions = saveBulkEdit(context, changes);
    const toastId = toast.success(t('survey.bulk.updated', { count: revisions.length }), {
      duration: UNDO_DURATION_MS,
      action: {
        label: t('action.undo'),
        onClick() {
          toast.dismiss(toastId);
          void undo.run(revisions);
        },
      },
    });
    onSaved();
  });

  return save.run;
}
