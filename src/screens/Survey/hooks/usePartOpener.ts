import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { findNextUnsurveyedPart, type PartSummary } from '@/domain/findings';
import { useAccount } from '@/hooks/useAccount';
import { useIsTablet } from '@/hooks/useIsTablet';
import { getDraft } from '@/repositories/drafts';

import { getPartDraftKey } from './useOpenedPart';

export interface PartPaneHandle {
  confirmDiscard(): Promise<boolean>;
}

/** Opens a part in the pane beside the list when two panes fit, and otherwise on its own screen. */
export function usePartOpener(parts: PartSummary[]) {
  const navigation = useNavigation();
  const { database } = useAccount().context;
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();
  const paneRef = useRef<PartPaneHandle>(null);
  const hadPane = useRef(isTablet);
  const [panePartId, setPanePartId] = useState(
    () => (findNextUnsurveyedPart(parts) ?? parts[0])?.id,
  );

  // When the window narrows, unsaved input moves from the pane to the part's screen as its draft.
  useEffect(() => {
    if (!isFocused) return;
    const isPaneRemoved = hadPane.current && !isTablet;
    hadPane.current = isTablet;
    if (isPaneRemoved && panePartId && getDraft(database, getPartDraftKey(panePartId))) {
      navigation.navigate('PartSurvey', { partId: panePartId });
    }
  }, [database, isFocused, isTablet, navigation, panePartId]);

  async function openPart(partId: string): Promise<void> {
    if (!isTablet) return navigation.navigate('PartSurvey', { partId });
    if (partId === panePartId) return;
    if (!paneRef.current || (await paneRef.current.confirmDiscard())) setPanePartId(partId);
  }

  return { panePartId: isTablet ? panePartId : undefined, paneRef, openPart };
}
