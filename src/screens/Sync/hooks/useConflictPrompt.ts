import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';

import { useHasOverlay } from '@/components/shared/overlay/OverlayHost';
import { useAccountRuntime } from '@/hooks/useAccountRuntime';
import { useIsTablet } from '@/hooks/useIsTablet';

/** The screens and tabs that hold no form and no camera. */
const INTERRUPTIBLE_ROUTES = [
  'ProjectList',
  'ProjectInfo',
  'ClientList',
  'Plan',
  'Drawings',
  'Survey',
  'Map',
  'Reports',
  'Sync',
];

/** Opens the conflict list after "Sync now", and after a background sync once no input is open. */
export function useConflictPrompt(): void {
  const container = use(NavigationContainerRefContext);
  const { sync, status } = useAccountRuntime();
  const hasOverlay = useHasOverlay();
  const isTablet = useIsTablet();
  const isDue = useRef(false);

  function openConflicts(): void {
    isDue.current = false;
    if (status.getState().conflictCount > 0) container?.navigate('Conflicts');
  }

  const openIfIdle = useEffectEvent(() => {
    if (!isDue.current || hasOverlay || !container?.isReady()) return;
    const routeName = container.getCurrentRoute()?.name ?? '';
    // On a tablet, the Survey tab shows a part's form beside its list.
    const hasFormPane = isTablet && routeName === 'Survey';
    if (routeName === 'Conflicts') isDue.current = false;
    else if (INTERRUPTIBLE_ROUTES.includes(routeName) && !hasFormPane) openConflicts();
  });
  const openNow = useEffectEvent(openConflicts);

  useEffect(
    () =>
      sync.subscribeToNotices((notice) => {
        if (notice.type === 'manualSyncFinished' && notice.outcome === 'synced') openNow();
        if (notice.type !== 'conflicts') return;
        isDue.current = true;
        openIfIdle();
      }),
    [sync],
  );
  useEffect(() => container?.addListener('state', () => openIfIdle()), [container]);
  useEffect(() => openIfIdle(), [hasOverlay]);
}
