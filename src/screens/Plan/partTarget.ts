import { formatProjectKey } from '@/repositories/localValues';

/** An existing part, or a new one that starts in `floor` and `room`. */
export interface PartTarget {
  partId?: string;
  floor?: string;
  room?: string;
}

/** The new parts of a project share one draft, so that any "Add part" button restores it. */
export function getPlannedPartDraftKey(projectId: string, { partId }: PartTarget): string {
  return formatProjectKey(projectId, `plannedPart:${partId ?? 'new'}`);
}
