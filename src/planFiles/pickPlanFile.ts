import type { Services } from '@/platform/services';

import { PlanFileError, type PlanFailure } from './PlanFileError';
import { readPlanFile, type ParsedPlan } from './readPlanFile';

const MAX_PLAN_FILE_BYTES = 10 * 1024 * 1024;
const TEMPORARY_PATH = 'imports/plan';

export interface PickedPlan {
  fileName: string;
  result: ({ status: 'read' } & ParsedPlan) | { status: 'rejected'; failure: PlanFailure };
}

/** Lets the user choose a file and reads it. Resolves to null when the user cancels. */
export async function pickPlanFile({ pickers, files }: Services): Promise<PickedPlan | null> {
  // Android's providers give CSV files many different types, so the picker does not filter.
  const [file] = await pickers.pickDocuments({ mimeTypes: ['*/*'], allowsMultiple: false });
  if (!file) return null;
  try {
    await files.copyFromUri(file.uri, TEMPORARY_PATH);
    if (((await files.getSize(TEMPORARY_PATH)) ?? 0) > MAX_PLAN_FILE_BYTES)
      throw new PlanFileError({ code: 'tooLarge' });
    const plan = await readPlanFile(file.name, await files.readBytes(TEMPORARY_PATH));
    return { fileName: file.name, result: { status: 'read', ...plan } };
  } catch (error) {
    if (!(error instanceof PlanFileError)) throw error;
    return { fileName: file.name, result: { status: 'rejected', failure: error.failure } };
  } finally {
    await files.remove(TEMPORARY_PATH);
    await files.removeCacheFile(file.uri);
  }
}
