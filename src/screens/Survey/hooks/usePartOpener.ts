import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { findNextUnsurveyedPart, type PartSummary } from '@/domain/findings';
import { useIsTablet } from '@/hooks/useIsTablet';
import { usePaneHandover } from '@/hooks/usePaneHandover';

import { getPartDraftKey } from './useOpenedPart';

export interface PartPaneHandle {
  confirmDiscard(): Promise<boolean>;
}

/** Opens a part in the pane beside the list when two panes fit, and otherwise on its own screen. */
export function usePartOpener(projectId: string, parts: PartSummary[]) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const paneRef = useRef<PartPaneHandle>(null);
  const [panePartId, setPanePartId] = useState(
    () => (findNextUnsurveyedPart(parts) ?? parts[0])?.id,
  );

  const openScreen = (partId: string) => navigation.navigate('PartSurvey', { partId });
  usePaneHandover(
    panePartId && getPartDraftKey(projectId, panePartId),
    () => panePartId && openScreen(panePartId),
  );

  async function openPart(partId: string): Promise<void> {
    if (!isTablet) return openScreen(partId);
    if (partId === panePartId) return;
    if (!paneRef.current || (await paneRef.current.confirmDiscard())) setPanePartId(partId);
  }

  return { panePartId: isTablet ? panePartId : undefined, paneRef, openPart };
}
