import type { Database } from '@/db/database';
import type { Project, ReportFile } from '@/domain/entities';

import { getUser, listCompanies } from './directory';
import { getLocalFile } from './localFiles';
import { listProjectRecords } from './records';

export interface ExchangedFile extends ReportFile {
  /** Undefined when a partner sees the file of another partner. */
  uploaderName: string | undefined;
  isDownloaded: boolean;
}

/** Lists every version of every file, newest first. */
export function listExchangedFiles(database: Database, projectId: string): ExchangedFile[] {
  return listProjectRecords(database, 'reportFile', projectId)
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
        second.version - first.version,
    )
    .map((file) => ({
      ...file,
      uploaderName: getUser(database, file.uploadedBy)?.displayName,
      isDownloaded: getLocalFile(database, file.fileKey) !== undefined,
    }));
}

/** Lists the partner companies that see the exchanged files of `project`. */
export function listPartnerNames(database: Database, project: Project): string[] {
  return listCompanies(database)
    .filter(({ id }) => project.partnerCompanyIds.includes(id))
    .map(({ name }) => name);
}
