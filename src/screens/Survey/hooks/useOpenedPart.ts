import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { isEqualValue } from '@/domain/changes';
import type { Part } from '@/domain/entities';
import { isProjectReadOnly } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useRecord } from '@/hooks/useRecord';
import { getDraft } from '@/repositories/drafts';

export interface OpenedPart {
  part: Part;
  /** True when `part` is the last state of a part that has since been deleted. */
  isDeleted: boolean;
  isReadOnly: boolean;
  /** The React key of the part's form. */
  formKey: string;
}

export function getPartDraftKey(partId: string): string {
  return `partSurvey:${partId}`;
}

/** Returns undefined when the part was never on this device, or its project has left it. */
export function useOpenedPart(partId: string): OpenedPart | undefined {
  const livePart = useRecord('part', partId);
  const part = useLastDefined(livePart);
  const project = useRecord('project', part?.projectId);
  const draftRevision = useDraftRevision(getPartDraftKey(partId));
  if (!project || part?.id !== partId) return undefined;
  return {
    part,
    isDeleted: livePart === undefined,
    isReadOnly: isProjectReadOnly(project),
    formKey: `${partId}:${draftRevision}`,
  };
}

/**
 * Increases when a screen above this one changed the draft. A marker can open a second form for the
 * same part, after which the first form must not keep its older input.
 */
function useDraftRevision(draftKey: string): number {
  const { database } = useAccount().context;
  const isFocused = useIsFocused();
  const [revision, setRevision] = useState(0);
  const draftOnBlur = useRef<{ draft: unknown }>(null);

  useEffect(() => {
    const draft = getDraft(database, draftKey);
    if (isFocused && draftOnBlur.current && !isEqualValue(draft, draftOnBlur.current.draft)) {
      setRevision((current) => current + 1);
    }
    draftOnBlur.current = isFocused ? null : { draft };
  }, [database, draftKey, isFocused]);

  return revision;
}
