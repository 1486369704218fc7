import type { PartSummary } from '@/domain/findings';
import type { SampleGroup } from '@/domain/samples';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { PART_SUMMARY_TABLES } from '@/repositories/partSummaries';
import { listSampleGroups } from '@/repositories/samples';

export function useSampleGroups(projectId: string): SampleGroup<PartSummary>[] {
  return useLiveQuery(
    [...PART_SUMMARY_TABLES, 'sample'],
    (database) => listSampleGroups(database, projectId),
    [projectId],
  );
}
