import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Board, getBoardPosition } from '@/components/camera/Board';
import { getDropCorner, getNextCorner, type BoardCorner } from '@/domain/board';
import type { BoardText } from '@/domain/entities';
import type { Size } from '@/domain/viewport';

const NO_OFFSET = { x: 0, y: 0 };
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface DraggableBoardProps {
  text: BoardText;
  photo: Size;
  corner: BoardCorner;
  onMove(corner: BoardCorner): void;
}

/** A drag moves the board to any corner, and a tap to the next one. */
export function DraggableBoard({ text, photo, corner, onMove }: DraggableBoardProps) {
  const { t } = useTranslation();
  const offset = useSharedValue(NO_OFFSET);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));

  const moveToNextCorner = (): void => onMove(getNextCorner(corner));
  const dropBoard = (x: number, y: number): void => {
    onMove(getDropCorner(corner, { x, y }, photo));
    offset.set(NO_OFFSET);
  };

  const pan = Gesture.Pan()
    .onUpdate(({ translationX, translationY }) => offset.set({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }) => scheduleOnRN(dropBoard, translationX, translationY));
  const tap = Gesture.Tap().runOnJS(true).onStart(moveToNextCorner);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <Animated.View
        accessible
        role="button"
        aria-label={t('camera.board.move')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={moveToNextCorner}
        style={[getBoardPosition({ text, photo }, corner), dragStyle]}
      >
        <Board text={text} photo={photo} />
      </Animated.View>
    </GestureDetector>
  );
}
