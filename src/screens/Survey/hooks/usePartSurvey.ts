import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { toast } from 'sonner-native';

import { BELOW_HEADER_TOASTER_ID } from '@/components/shared/Toasts';
import type { Part } from '@/domain/entities';
import { findNextUnsurveyedPart } from '@/domain/findings';
import { getPartSurveyValues, partSurveySchema } from '@/domain/partSurveyForm';
import { useAccount } from '@/hooks/useAccount';
import { useRecordForm } from '@/hooks/useRecordForm';
import { saveFinding } from '@/repositories/findings';
import { listPartOutlines } from '@/repositories/parts';

import { getPartDraftKey, type OpenedPart } from './useOpenedPart';

const SAVED_TOAST_DURATION_MS = 1500;
const DOUBLE_TAP_INTERVAL_MS = 500;

interface PartSurveyCallbacks {
  onOpenPart(partId: string): void;
  /** Called after a save that opens no other part. */
  onFinished?(): void;
}

export type PartSurveyState = ReturnType<typeof usePartSurvey>;

/** The form of one part and its actions, shared by the stack screen and the tablet's pane. */
export function usePartSurvey(opened: OpenedPart, { onOpenPart, onFinished }: PartSurveyCallbacks) {
  const { t } = useTranslation();
  const { context } = useAccount();
  const { part } = opened;
  const [openedAt] = useState(() => context.clock.now().getTime());

  const recordForm = useRecordForm({
    draftKey: getPartDraftKey(part.projectId, part.id),
    record: part,
    getValues: (record = part) => getPartSurveyValues(record),
    schema: partSurveySchema,
    save: (survey, openedPart = part) => saveFinding(context, openedPart, survey),
  });

  function finish({ partNumber }: Part, description?: string): void {
    Keyboard.dismiss();
    toast.success(
      t('survey.form.saved', { partNumber }),
      description
        ? { description, toasterId: BELOW_HEADER_TOASTER_ID }
        : { duration: SAVED_TOAST_DURATION_MS },
    );
    onFinished?.();
  }

  function save(): Promise<void> {
    return recordForm.submit(finish);
  }

  async function saveAndOpenNext(): Promise<void> {
    // The second tap of a double tap reaches the next part's form, and must not skip that part.
    const elapsedMs = context.clock.now().getTime() - openedAt;
    if (!recordForm.isDirty && elapsedMs < DOUBLE_TAP_INTERVAL_MS) return;
    await recordForm.submit((saved) => {
      const parts = listPartOutlines(context.database, saved.projectId);
      const nextPart = findNextUnsurveyedPart(parts, saved.id);
      if (!nextPart) return finish(saved, t('survey.form.nothingLeft'));
      // A toast would cover the title of the next part.
      AccessibilityInfo.announceForAccessibility(
        t('survey.form.saved', { partNumber: saved.partNumber }),
      );
      onOpenPart(nextPart.id);
    });
  }

  return { ...opened, ...recordForm, save, saveAndOpenNext };
}
