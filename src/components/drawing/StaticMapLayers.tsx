import type { ComponentProps } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Frame } from '@/domain/viewport';

import { MapLayers } from './MapLayers';

type StaticMapLayersProps = Omit<ComponentProps<typeof MapLayers>, 'frame' | 'fittedFrame'> & {
  frame: Frame;
};

/** The map's layers in a frame that no gesture moves. */
export function StaticMapLayers({ frame, ...props }: StaticMapLayersProps) {
  const fixedFrame = useDerivedValue(() => frame);
  return <MapLayers frame={fixedFrame} fittedFrame={frame} {...props} />;
}
