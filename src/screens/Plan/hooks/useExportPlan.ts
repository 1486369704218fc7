import { useTranslation } from 'react-i18next';

import type { Project } from '@/domain/entities';
import type { PlannedPart } from '@/domain/plan';
import { useAction } from '@/hooks/useAction';
import { writePlanFile } from '@/planFiles/writePlanFile';
import { useServices } from '@/platform/ServicesContext';
import { writeExportFile } from '@/reports/files/exportFile';
import { XLSX_MIME } from '@/reports/files/xlsx';

/** Returns a function that shares `parts` as a spreadsheet. Without parts, it is a blank template. */
export function useExportPlan(): (project: Project, parts: PlannedPart[]) => Promise<void> {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  return useAction('plan.export', async (project: Project, parts: PlannedPart[]) => {
    const fileName = `${project.name} ${t('plan.export.sheetName')}.xlsx`;
    const path = await writeExportFile(files, fileName, await writePlanFile(t, parts));
    await sharing.shareFile(path, XLSX_MIME);
  }).run;
}
