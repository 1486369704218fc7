import { useMemo } from 'react';

import type { PartSummary } from '@/domain/findings';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePartOutlines } from '@/hooks/usePartOutlines';
import { countByPartId, summarizeParts } from '@/repositories/partSummaries';

function useCountsByPartId(entity: 'photo' | 'plot', projectId: string): Map<string, number> {
  return useLiveQuery([entity], (database) => countByPartId(database, entity, projectId), [
    entity,
    projectId,
  ]);
}

/** Lists the project's parts in plan order, with their photo and plot counts. */
export function usePartSummaries(projectId: string): PartSummary[] {
  const outlines = usePartOutlines(projectId);
  const photoCounts = useCountsByPartId('photo', projectId);
  const plotCounts = useCountsByPartId('plot', projectId);
  return useMemo(
    () => summarizeParts(outlines, photoCounts, plotCounts),
    [outlines, photoCounts, plotCounts],
  );
}
