import { Image } from 'expo-image';
import type { ReactNode, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { colors } from '@/theme/theme';

const OFF_SCREEN_LEFT = -10_000;

export interface Composition {
  /** Fills the output. Transparent areas become white. */
  imageUri: string;
  widthPx: number;
  heightPx: number;
  /** `size` is the output's size in layout points, which depends on the pixel ratio. */
  renderOverlay?(size: { width: number; height: number }): ReactNode;
}

interface CaptureSurfaceProps {
  ref: Ref<View>;
  composition: Composition;
  onDisplay(): void;
  onError(): void;
}

/** A view whose size in device pixels equals that of the composition. */
export function CaptureSurface({ ref, composition, onDisplay, onError }: CaptureSurfaceProps) {
  const { imageUri, widthPx, heightPx, renderOverlay } = composition;
  const size = { width: widthPx / PixelRatio.get(), height: heightPx / PixelRatio.get() };
  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={ref} collapsable={false} style={[styles.surface, size]}>
        {/* Downscaling stays on, because Android crashes on drawing a bitmap of over 100 MiB. */}
        <Image
          source={{ uri: imageUri }}
          contentFit="fill"
          cachePolicy="none"
          loading="eager"
          onDisplay={onDisplay}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
        <View style={StyleSheet.absoluteFill}>{renderOverlay?.(size)}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: OFF_SCREEN_LEFT, pointerEvents: 'none' },
  surface: { backgroundColor: colors.surface },
});
