import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';

import type { Part } from '@/domain/entities';
import { findNextUnsurveyedPart } from '@/domain/findings';
import { getPartSurveyValues, partSurveySchema } from '@/domain/partSurveyForm';
import { useAccount } from '@/hooks/useAccount';
import { useRecordForm } from '@/hooks/useRecordForm';
import { listPartSummaries, saveFinding } from '@/repositories/findings';

import { getPartDraftKey, type OpenedPart } from './useOpenedPart';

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

  const recordForm = useRecordForm({
    draftKey: getPartDraftKey(part.id),
    record: part,
    getValues: (record = part) => getPartSurveyValues(record),
    schema: partSurveySchema,
    save: (survey, openedPart = part) => saveFinding(context, openedPart, survey),
  });

  function announceSave({ partNumber }: Part, description?: string): void {
    Keyboard.dismiss();
    toast.success(t('survey.form.saved', { partNumber }), { id: 'partSaved', description });
  }

  function save(): Promise<void> {
    return recordForm.submit((saved) => {
      announceSave(saved);
      onFinished?.();
    });
  }

  function saveAndOpenNext(): Promise<void> {
    return recordForm.submit((saved) => {
      const parts = listPartSummaries(context.database, saved.projectId);
      const nextPart = findNextUnsurveyedPart(parts, saved.id);
      announceSave(saved, nextPart ? undefined : t('survey.form.nothingLeft'));
      if (nextPart) onOpenPart(nextPart.id);
      else onFinished?.();
    });
  }

  return { ...opened, ...recordForm, save, saveAndOpenNext };
}
