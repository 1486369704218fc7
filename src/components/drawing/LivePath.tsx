import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { opacity } from '@/theme/theme';

import type { ShapePaint } from './shapePaint';

const STROKE_WIDTH = 2.5;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LivePathProps extends ShapePaint {
  data: DerivedValue<string>;
  fillOpacity?: number;
  symbolScale?: number;
}

/** An SVG path whose data changes on the UI thread. */
export function LivePath({
  data,
  stroke,
  fill,
  fillOpacity = opacity.impactFill,
  symbolScale = 1,
}: LivePathProps) {
  // An empty string would leave the previous data in place.
  const animatedProps = useAnimatedProps(() => ({ d: data.get() || 'M0 0' }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      stroke={stroke}
      strokeWidth={STROKE_WIDTH * symbolScale}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill={fill ?? 'none'}
      fillOpacity={fillOpacity}
    />
  );
}
