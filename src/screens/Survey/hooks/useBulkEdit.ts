import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { BELOW_HEADER_TOASTER_ID } from '@/components/shared/Toasts';
import type { FindingChange } from '@/domain/findings';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { saveBulkEdit, undoBulkEdit, type PartRevision } from '@/repositories/findings';

export interface BulkEdit {
  /** The number of parts in the last save, or 0 when there is nothing to undo. */
  updatedCount: number;
  save(changes: FindingChange[]): Promise<void>;
  undo(): Promise<void>;
  dismissUndo(): void;
}

/** Saves a bulk edit, calls `onSaved`, and keeps what is needed to undo the edit. */
export function useBulkEdit(onSaved: () => void): BulkEdit {
  const { t } = useTranslation();
  const { context } = useAccount();
  const [revisions, setRevisions] = useState<PartRevision[]>([]);

  const save = useAction('survey.bulkEdit', (changes: FindingChange[]) => {
    setRevisions(saveBulkEdit(context, changes));
    onSaved();
  });

  const undo = useAction('survey.undo', () => {
    const restoredCount = undoBulkEdit(context, revisions);
    const skippedCount = revisions.length - restoredCount;
    setRevisions([]);
    toast.success(t('survey.bulk.undone', { count: restoredCount }), {
      toasterId: skippedCount > 0 ? BELOW_HEADER_TOASTER_ID : undefined,
      description:
        skippedCount > 0 ? t('survey.bulk.undoSkipped', { count: skippedCount }) : undefined,
    });
  });

  return {
    updatedCount: revisions.length,
    save: save.run,
    undo: undo.run,
    dismissUndo: () => setRevisions([]),
  };
}
