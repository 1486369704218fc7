import type { GovReport } from '@/domain/entities';
import { toGovReportFields, type GovernmentValues } from '@/domain/governmentForm';

import type { RepositoryContext } from './context';
import { createRecord, updateRecord } from './records';

/** Creates the project's form, or saves against `openedRecord`. */
export function saveGovReport(
  context: RepositoryContext,
  projectId: string,
  values: GovernmentValues,
  openedRecord: GovReport | undefined,
): GovReport {
  const fields = toGovReportFields(projectId, values, openedRecord?.extra);
  return openedRecord
    ? updateRecord(context, 'govReport', openedRecord, fields)
    : createRecord(context, 'govReport', fields, projectId);
}
