import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/theme';

/** The factor by which text is enlarged. Multiply a size by it when that size has to fit text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
