import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import type { z } from 'zod';

import { useFieldScroller } from '@/components/shared/form/useFieldScroller';
import { isEqualValue } from '@/domain/changes';
import { useServices } from '@/platform/ServicesContext';
import { deleteDraft, getDraft, saveDraft } from '@/repositories/drafts';
import { runTransaction } from '@/repositories/records';

import { useAccount } from './useAccount';
import { useFocusCallback } from './useFocusCallback';
import { useLeaveGuard } from './useLeaveGuard';

interface RecordFormOptions<Subject, Values, Output> {
  /**
   * Names the form's draft. A project's form takes it from `formatProjectKey`. Remount the form,
   * with a React `key`, when it changes.
   */
  draftKey: string;
  /** The live record, or undefined for a new one. */
  record: Subject | undefined;
  getValues(record: Subject | undefined): Values;
  schema: z.ZodType<Output, Values>;
  /** Writes `output` against `openedRecord` and returns the saved record. Runs in a transaction. */
  save(output: Output, openedRecord: Subject | undefined): Subject;
}

/** The record that the form was filled from, and the values that it produced. */
interface Baseline<Subject, Values> {
  record: Subject | undefined;
  values: Values;
}

interface Draft<Subject, Values> {
  baseline: Baseline<Subject, Values>;
  values: Values;
}

/**
 * A validated form over one record. It keeps a draft while it has changes and asks before they are
 * lost. It follows the live record only while it has none, and saves against the record that it was
 * filled from, so that a colleague's edit becomes a conflict instead of being overwritten.
 */
export function useRecordForm<Subject extends object, Values extends FieldValues, Output>({
  draftKey,
  record,
  getValues,
  schema,
  save,
}: RecordFormOptions<Subject, Values, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { context } = useAccount();
  const { reporter } = useServices();
  const scroller = useFieldScroller();

  const readDraft = () => getDraft<Draft<Subject, Values>>(context.database, draftKey);
  const [draft] = useState(readDraft);
  /** The draft that this form last read or wrote. */
  const ownDraft = useRef(draft);
  const [initialBaseline] = useState(
    () => draft?.baseline ?? { record, values: getValues(record) },
  );
  const baseline = useRef(initialBaseline);
  const [baselineValues, setBaselineValues] = useState(initialBaseline.values);
  const isSubmitting = useRef(false);
  const [isDirty, setIsDirty] = useState(draft !== undefined);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: (draft?.values ?? initialBaseline.values) as DefaultValues<Values>,
  });

  function hasChanges(): boolean {
    return !isEqualValue(form.getValues(), baseline.current.values);
  }

  function resetForm(nextBaseline: Baseline<Subject, Values>, values = nextBaseline.values): void {
    baseline.current = nextBaseline;
    form.reset(values);
  }

  function fillFrom(source: Subject | undefined): void {
    resetForm({ record: source, values: getValues(source) });
  }

  const storeDraft = useEffectEvent(() => {
    const isChanged = hasChanges();
    setIsDirty(isChanged);
    setBaselineValues(baseline.current.values);
    const next = isChanged ? { baseline: baseline.current, values: form.getValues() } : undefined;
    try {
      if (next) saveDraft(context, draftKey, next);
      else if (ownDraft.current) deleteDraft(context, draftKey);
      ownDraft.current = next;
    } catch (error) {
      reporter.recordError(error, 'form.draft');
      toast.error(t('form.draftFailed'), { id: 'draftFailed' });
    }
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => storeDraft() }),
    [form],
  );

  const announceDraft = useEffectEvent(() => {
    if (draft && navigation.isFocused()) toast.info(t('form.draftRestored'));
  });
  useEffect(() => announceDraft(), []);

  // A second form with this `draftKey`, on a screen above, can save, discard or change the draft.
  useFocusCallback(() => {
    const stored = readDraft();
    if (JSON.stringify(stored) === JSON.stringify(ownDraft.current)) return;
    if (stored) resetForm(stored.baseline, stored.values);
    else fillFrom(record);
  });

  const followRecord = useEffectEvent(() => {
    if (record && !hasChanges() && !isEqualValue(record, baseline.current.record)) fillFrom(record);
  });
  useEffect(() => followRecord(), [record, isDirty]);

  const confirmDiscard = useLeaveGuard({
    isDirty,
    hasChanges,
    discardChanges: () => fillFrom(record),
  });

  function saveOutput(output: Output): Subject | undefined {
    try {
      const [saved] = runTransaction(context, () => {
        deleteDraft(context, draftKey);
        return [save(output, baseline.current.record)] as const;
      });
      fillFrom(saved);
      return saved;
    } catch (error) {
      reporter.recordError(error, 'form.save');
      toast.error(t('form.saveFailed'));
      return undefined;
    }
  }

  /** Validates and saves, then calls `onSaved`. Scrolls to the first error instead if there is one. */
  async function submit(onSaved?: (saved: Subject) => void): Promise<void> {
    // The second tap of a double tap arrives during validation, or while the screen is closing.
    if (isSubmitting.current || !navigation.isFocused()) return;
    isSubmitting.current = true;
    let saved: Subject | undefined;
    await form.handleSubmit(
      (output) => {
        saved = saveOutput(output);
      },
      (errors) => scroller.scrollToFields(Object.keys(errors)),
    )();
    isSubmitting.current = false;
    if (saved) onSaved?.(saved);
  }

  return {
    form,
    control: form.control,
    scroller,
    isDirty,
    /** True when the live record has changed under unsaved input. */
    isOutdated: isDirty && record !== undefined && !isEqualValue(getValues(record), baselineValues),
    submit,
    confirmDiscard,
    discardChanges: () => fillFrom(record),
  };
}
