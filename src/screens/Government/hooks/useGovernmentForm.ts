import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';

import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import { getCsvFileName } from '@/config/governmentTemplate';
import { toCalendarDate } from '@/domain/calendarDate';
import type { Project } from '@/domain/entities';
import {
  createGovernmentSchema,
  getGovernmentValues,
  toGovReportFields,
  type GovernmentValues,
} from '@/domain/governmentForm';
import { getSurveyFacts, listIssues } from '@/domain/governmentIssues';
import { isProjectReadOnly } from '@/domain/permissions';
import { countJudgements, isUndetermined } from '@/domain/results';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useServices } from '@/platform/ServicesContext';
import { CSV_MIME } from '@/reports/files/csv';
import { writeExportFile } from '@/reports/files/exportFile';
import { buildGovernmentCsv } from '@/reports/governmentCsv';
import { saveGovReport } from '@/repositories/govReports';
import { formatProjectKey } from '@/repositories/localValues';
import { listPartOutlines, listParts } from '@/repositories/parts';
import { getRecord, listProjectRecords } from '@/repositories/records';

/** The form of `project`, its issues, and its Save and Export actions. */
export function useGovernmentForm(project: Project) {
  const { t } = useTranslation();
  const { user, context } = useAccount();
  const { clock, files, sharing } = useServices();
  const confirm = useConfirm();
  const [isIssueSheetOpen, setIsIssueSheetOpen] = useState(false);
  const [showsMissing, setShowsMissing] = useState(false);

  const { record, client, samples, parts } = useLiveQuery(
    ['govReport', 'client', 'sample', 'part'],
    (database) => ({
      record: getRecord(database, 'govReport', project.id),
      client: getRecord(database, 'client', project.clientId),
      samples: listProjectRecords(database, 'sample', project.id),
      parts: listPartOutlines(database, project.id),
    }),
    [project.id, project.clientId],
  );
  const isReadOnly = isProjectReadOnly(project);
  const earliestStart = record ? null : toCalendarDate(clock.now());
  const schema = createGovernmentSchema(earliestStart);
  const { control, scroller, isDirty, submit } = useRecordForm({
    draftKey: formatProjectKey(project.id, 'govReport'),
    record,
    schema,
    getValues: (source) => getGovernmentValues(source, { project, client, samples }, user),
    save: (output, openedRecord) => saveGovReport(context, project.id, output, openedRecord),
  });
  const values = useWatch({ control }) as GovernmentValues;
  const facts = getSurveyFacts(values.workType, parts, samples);
  const issues = listIssues(values, facts, earliestStart);

  async function confirmContents(): Promise<boolean> {
    const isIncomplete = parts.some(isUndetermined);
    if (!isIncomplete && facts.hasAsbestos) return true;
    const messages = [
      !facts.hasAsbestos && t('government.noRowsMessage'),
      isIncomplete && t('government.undeterminedMessage', { ...countJudgements(parts) }),
    ];
    return confirm({
      title: t(isIncomplete ? 'government.undeterminedTitle' : 'government.noRowsTitle'),
      message: messages.filter(Boolean).join('\n\n'),
      confirmLabel: t('government.exportAnyway'),
    });
  }

  /** Resolves to false when the form refused or failed to save, which it shows itself. */
  async function saveForm(): Promise<boolean> {
    let isSaved = false;
    await submit(() => {
      isSaved = true;
    });
    return isSaved;
  }

  const exportCsv = useAction('government.export', async () => {
    Keyboard.dismiss();
    if (issues.length > 0) {
      setShowsMissing(true);
      setIsIssueSheetOpen(true);
      return;
    }
    if (!isReadOnly && !(await saveForm())) return;
    if (!(await confirmContents())) return;
    const bytes = buildGovernmentCsv(
      project,
      toGovReportFields(project.id, schema.parse(values)),
      listParts(context.database, project.id),
    );
    await sharing.shareFile(await writeExportFile(files, getCsvFileName(project), bytes), CSV_MIME);
  });

  return {
    control,
    scroller,
    values,
    facts,
    parts,
    issues,
    /** An empty field is marked only after an export was refused. */
    fieldIssues: showsMissing ? issues : issues.filter(({ code }) => code !== 'missing'),
    isReadOnly,
    canSave: isDirty && !isReadOnly,
    isIssueSheetOpen,
    setIsIssueSheetOpen,
    save: () => submit(() => toast.success(t('form.saved'))),
    exportCsv: exportCsv.run,
  };
}

export type GovernmentForm = ReturnType<typeof useGovernmentForm>;
