import type { NotSentEntry } from '@/domain/changes';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/platform/ServicesContext';
import { CSV_MIME, writeCsv } from '@/reports/files/csv';
import { prepareExportPath, writeExportFile } from '@/reports/files/exportFile';
import type { LocalFile } from '@/repositories/localFiles';

import { buildEntryRows } from '../notSentText';
import { useWording } from './useWording';

/** Returns handlers that share Not sent entries as a CSV file, or an entry's own file. */
export function useShareEntries(): {
  shareValues(entries: NotSentEntry[]): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
} {
  const wording = useWording();
  const { files, sharing } = useServices();
  const { fileTransfers } = useAccount();

  const shareValues = useAction('notSent.shareValues', async (entries: NotSentEntry[]) => {
    const bytes = writeCsv(buildEntryRows(wording, entries));
    const path = await writeExportFile(files, wording.t('sync.notSent.fileName'), bytes);
    await sharing.shareFile(path, CSV_MIME);
  });

  const shareFile = useAction('notSent.shareFile', async (file: LocalFile) => {
    const path = await prepareExportPath(files, file.fileName);
    await files.copyFromUri(await files.getUri(fileTransfers.getPath(file.fileKey)), path);
    await sharing.shareFile(path, file.mime);
  });

  return { shareValues: shareValues.run, shareFile: shareFile.run };
}
