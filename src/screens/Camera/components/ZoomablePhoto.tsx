import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useCanvasGestures } from '@/components/drawing/useCanvasGestures';
import { useViewport } from '@/components/drawing/useViewport';
import { fitDrawing, type Size } from '@/domain/viewport';

/** A drag across this fraction of the photo's width turns to its neighbour. */
const SWIPE_THRESHOLD = 0.15;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  canvas: Size;
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe(step: number): void;
}

/** A photo with pinch, pan and double tap. While it is not zoomed, one finger swipes. */
export function ZoomablePhoto({ uri, label, canvas, onSwipe }: ZoomablePhotoProps) {
  const [pixelSize, setPixelSize] = useState({ widthPx: canvas.width, heightPx: canvas.height });
  const fitted = fitDrawing(pixelSize, canvas);
  const layout = { canvas, fitted };
  const { viewport, frame } = useViewport(layout, undefined);
  const { gesture, drag } = useCanvasGestures<'swipe'>(viewport, layout, {
    onTap: () => undefined,
    findDragTarget: (_point, { width }) => {
      'worklet';
      return width > fitted.width ? null : 'swipe';
    },
    onDragEnd({ start, end }) {
      const distance = start[0] - end[0];
      if (Math.abs(distance) > SWIPE_THRESHOLD) onSwipe(Math.sign(distance));
    },
  });

  const photoStyle = useAnimatedStyle(() => {
    const { left, top, width } = frame.get();
    const swipe = drag.get();
    const swipeOffset = swipe ? (swipe.end[0] - swipe.start[0]) * width : 0;
    return {
      transform: [
        { translateX: left + swipeOffset },
        { translateY: top },
        { scale: width / fitted.width },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[styles.photo, fitted, photoStyle]}
        >
          <Image
            source={{ uri }}
            contentFit="contain"
            accessibilityLabel=""
            allowDownscaling={false}
            cachePolicy="none"
            onLoad={({ source }) =>
              setPixelSize({ widthPx: source.width, heightPx: source.height })
            }
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
