import type { PartOutline } from '@/domain/findings';
import { listPartOutlines } from '@/repositories/parts';

import { useLiveQuery } from './useLiveQuery';

/** Lists the project's parts in plan order. */
export function usePartOutlines(projectId: string): PartOutline[] {
  return useLiveQuery(['part'], (database) => listPartOutlines(database, projectId), [projectId]);
}
