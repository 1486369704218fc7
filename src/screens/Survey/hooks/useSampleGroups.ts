import type { PartOutline } from '@/domain/findings';
import type { SampleGroup } from '@/domain/samples';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listSampleGroups } from '@/repositories/samples';

export function useSampleGroups(projectId: string): SampleGroup<PartOutline>[] {
  return useLiveQuery(['part', 'sample'], (database) => listSampleGroups(database, projectId), [
    projectId,
  ]);
}
