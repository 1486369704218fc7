import type { PartSummary } from '@/domain/findings';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listPartSummaries, PART_SUMMARY_TABLES } from '@/repositories/partSummaries';

export function usePartSummaries(projectId: string): PartSummary[] {
  return useLiveQuery(PART_SUMMARY_TABLES, (database) => listPartSummaries(database, projectId), [
    projectId,
  ]);
}
