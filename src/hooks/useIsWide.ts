import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/theme';

/** True when the window is as wide as a tablet in landscape. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
