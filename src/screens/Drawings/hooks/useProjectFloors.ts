import { compareFloors } from '@/domain/floors';
import { listFloors } from '@/domain/rooms';
import { usePartOutlines } from '@/hooks/usePartOutlines';

/** Lists the floors of the project's plan, the lowest first. */
export function useProjectFloors(projectId: string): string[] {
  return listFloors(usePartOutlines(projectId)).filter(Boolean).sort(compareFloors);
}
