import { compareFloors } from '@/domain/floors';
import { listFloors } from '@/domain/rooms';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listProjectRecords } from '@/repositories/records';

/** Lists the floors of the project's plan, the lowest first. */
export function useProjectFloors(projectId: string): string[] {
  return useLiveQuery(
    ['part'],
    (database) =>
      listFloors(listProjectRecords(database, 'part', projectId))
        .filter(Boolean)
        .sort(compareFloors),
    [projectId],
  );
}
