import type { SampleGroup } from '@/domain/samples';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listSampleOptions } from '@/repositories/samples';

/** The samples that a `SampleIdField` offers. */
export function useSampleOptions(projectId: string): SampleGroup[] {
  return useLiveQuery(['part', 'sample'], (database) => listSampleOptions(database, projectId), [
    projectId,
  ]);
}
