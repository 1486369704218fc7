import type { Part } from '@/domain/entities';
import { isProjectReadOnly } from '@/domain/permissions';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useRecord } from '@/hooks/useRecord';
import { formatProjectKey } from '@/repositories/localValues';

export interface OpenedPart {
  part: Part;
  /** True when `part` is the last state of a part that has since been deleted. */
  isDeleted: boolean;
  isReadOnly: boolean;
}

export function getPartDraftKey(projectId: string, partId: string): string {
  return formatProjectKey(projectId, `partSurvey:${partId}`);
}

/** Returns undefined when the part was never on this device, or its project has left it. */
export function useOpenedPart(partId: string): OpenedPart | undefined {
  const livePart = useRecord('part', partId);
  const part = useLastDefined(livePart);
  const project = useRecord('project', part?.projectId);
  if (!project || part?.id !== partId) return undefined;
  return {
    part,
    isDeleted: livePart === undefined,
    isReadOnly: isProjectReadOnly(project),
  };
}
