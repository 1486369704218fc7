import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { getDraft } from '@/repositories/drafts';

import { useAccount } from './useAccount';
import { useIsTablet } from './useIsTablet';

/**
 * Calls `openScreen` when the window becomes too narrow for a pane whose form has a draft under
 * `draftKey`. The form on that screen restores the draft.
 */
export function usePaneHandover(draftKey: string | undefined, openScreen: () => void): void {
  const { database } = useAccount().context;
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();
  const hadPane = useRef(isTablet);

  const handOverDraft = useEffectEvent(() => {
    if (draftKey && getDraft(database, draftKey)) openScreen();
  });
  useEffect(() => {
    if (!isFocused) return;
    if (hadPane.current && !isTablet) handOverDraft();
    hadPane.current = isTablet;
  }, [isFocused, isTablet]);
}
