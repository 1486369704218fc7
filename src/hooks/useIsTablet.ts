import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/theme';

/** True when the window fits two panes. A tablet in a narrow split screen gets one. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletBreakpoint;
}
