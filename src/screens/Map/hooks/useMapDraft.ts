import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { Drawing } from '@/domain/entities';
import { createHistory, pushState, redoState, undoState, type History } from '@/domain/history';
import { EMPTY_DRAFT, isEmptyDraft, type MapDraft } from '@/domain/shapeEdits';
import { useAccount } from '@/hooks/useAccount';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/platform/ServicesContext';
import { deleteDraft, getDraft, saveDraft } from '@/repositories/drafts';
import { formatProjectKey } from '@/repositories/localValues';
import { runTransaction } from '@/repositories/records';
import { saveShapeEdits } from '@/repositories/shapes';

function getDraftKey({ id, projectId }: Drawing): string {
  return formatProjectKey(projectId, `map:${id}`);
}

export function useHasMapDraft(drawing: Drawing): boolean {
  const draftKey = getDraftKey(drawing);
  return useLiveQuery(['draft'], (database) => getDraft(database, draftKey) !== undefined, [
    draftKey,
  ]);
}

/** The editor's unsaved work with its undo history. Each step is stored, so it survives a restart. */
export function useMapDraft(drawing: Drawing) {
  const { t } = useTranslation();
  const { context } = useAccount();
  const { reporter } = useServices();
  const draftKey = getDraftKey(drawing);
  const [storedDraft] = useState(() => getDraft<MapDraft>(context.database, draftKey));
  const [history, setHistory] = useState(() =>
    storedDraft ? pushState(createHistory(EMPTY_DRAFT), storedDraft) : createHistory(EMPTY_DRAFT),
  );
  const isSaved = useRef(false);
  const isDirty = !isEmptyDraft(history.present);

  const announceDraft = useEffectEvent(
    () => storedDraft && toast.info(t('map.editor.draftRestored')),
  );
  useEffect(() => void announceDraft(), []);

  function storeHistory(next: History<MapDraft>): void {
    setHistory(next);
    try {
      if (isEmptyDraft(next.present)) deleteDraft(context, draftKey);
      else saveDraft(context, draftKey, next.present);
    } catch (error) {
      reporter.recordError(error, 'map.draft');
      toast.error(t('form.draftFailed'), { id: 'draftFailed' });
    }
  }

  useLeaveGuard({
    isDirty,
    hasChanges: () => isDirty && !isSaved.current,
    discardChanges: () => storeHistory(createHistory(EMPTY_DRAFT)),
  });

  /** Writes the shapes of `draft` once, before the editor closes. Returns false when nothing was written. */
  function commitDraft(draft: MapDraft): boolean {
    if (isSaved.current) return false;
    try {
      runTransaction(context, () => {
        saveShapeEdits(context, drawing, Object.values(draft.editById));
        deleteDraft(context, draftKey);
      });
      isSaved.current = true;
    } catch (error) {
      reporter.recordError(error, 'map.save');
      toast.error(t('form.saveFailed'));
    }
    return isSaved.current;
  }

  return {
    draft: history.present,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    pushDraft: (draft: MapDraft) => storeHistory(pushState(history, draft)),
    undo: () => storeHistory(undoState(history)),
    redo: () => storeHistory(redoState(history)),
    commitDraft,
  };
}
