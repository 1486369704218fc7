import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { getDraft } from '@/repositories/drafts';

import { useAccount } from './useAccount';
import { useFocusCallback } from './useFocusCallback';
import { useIsTablet } from './useIsTablet';

/**
 * Calls `openScreen` when the window becomes too narrow for a pane whose form has a draft under
 * `draftKey`. The form on that screen restores the draft.
 */
export function usePaneHandover(draftKey: string | undefined, openScreen: () => void): void {
  const { database } = useAccount().context;
  const isTablet = useIsTablet();
  const navigation = useNavigation();
  const hadPane = useRef(isTablet);

  function handOverDraft(): void {
    if (!navigation.isFocused()) return;
    const hasLostPane = hadPane.current && !isTablet;
    hadPane.current = isTablet;
    if (hasLostPane && draftKey && getDraft(database, draftKey)) openScreen();
  }

  const handleLayoutChange = useEffectEvent(handOverDraft);
  useEffect(() => handleLayoutChange(), [isTablet]);
  useFocusCallback(handOverDraft);
}
