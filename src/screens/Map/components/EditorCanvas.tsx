import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingCanvas } from '@/components/drawing/DrawingCanvas';
import type { Drag } from '@/components/drawing/useCanvasGestures';
import type { Point } from '@/domain/entities';
import { clampPoint, isOnDrawing } from '@/domain/geometry';
import { findFocusPoint } from '@/domain/plotting';
import { findTouchedShape, getDraggedPoints } from '@/domain/shapes';
import { findTouchedIndex, type Frame } from '@/domain/viewport';
import { useIsTablet } from '@/hooks/useIsTablet';
import { sizes, spacing } from '@/theme/theme';

import {
  applyDrag,
  findEditorTarget,
  getDraggedCorners,
  isOutlining,
  type EditorTarget,
} from '../editorDrag';
import type { MapEditor } from '../hooks/useMapEditor';
import { EditedShapes } from './EditedShapes';
import { EditorHint } from './EditorHint';
import { ShapeControls } from './ShapeControls';
import { ShapeHandles } from './ShapeHandles';
import { TextSheet } from './TextSheet';

const CONTROLS_HEIGHT = sizes.touchTarget + 2 * spacing.md;

/** Turns taps and drags into the editor's commands, by the active tool. */
export function EditorCanvas({ editor }: { editor: MapEditor }) {
  const isTablet = useIsTablet();
  const { tool, selectedShape, linkedPart, markers, shapes } = editor;
  const corners = editor.outline?.points ?? [];
  const outlineKind = tool === 'impact' ? 'impact' : 'polygon';
  const isPlacingCorners = tool === outlineKind;
  const shapeWithHandles = editor.outline ? { ...editor.outline, text: null } : selectedShape;
  const [textPoint, setTextPoint] = useState<Point>();
  const [focusPoint] = useState(() => linkedPart && findFocusPoint(linkedPart, markers));

  function handleTap(point: Point, frame: Frame): void {
    if (isPlacingCorners) {
      const isClosing = corners.length >= 3 && findTouchedIndex(corners, point, frame) === 0;
      if (isClosing) editor.finishOutline();
      else editor.addCorners(outlineKind, [clampPoint(point)]);
      return;
    }
    const candidates = tool === 'text' ? shapes.filter(({ kind }) => kind === 'text') : shapes;
    const shape = findTouchedShape(candidates, point, frame);
    editor.selectShape(shape?.id);
    if (tool === 'text' && !shape && isOnDrawing(point)) setTextPoint(point);
  }

  function handleDragEnd(drag: Drag<EditorTarget>): void {
    if (drag.target !== 'newShape') {
      if (selectedShape) editor.changeSelected({ points: applyDrag(selectedShape, drag) });
    } else if (isOutlining(tool, corners)) {
      editor.addCorners(outlineKind, getDraggedCorners(corners, drag));
    } else if (tool !== 'select') {
      editor.addShape(tool, getDraggedPoints(tool, drag.start, drag.end));
    }
  }

  return (
    <>
      <DrawingCanvas<EditorTarget>
        drawing={editor.drawing}
        markers={markers}
        shapes={shapes}
        underlayShapeId={selectedShape?.id}
        highlightedPartId={linkedPart?.id}
        isCompact={!isTablet}
        focusPoint={focusPoint}
        bottomInset={CONTROLS_HEIGHT}
        isDoubleTapDisabled={isPlacingCorners}
        onTap={handleTap}
        onDragEnd={handleDragEnd}
        findDragTarget={(point, frame) => {
          'worklet';
          return findEditorTarget(tool, selectedShape, point, frame);
        }}
        renderUnderlay={(state, levelPlacements) => (
          <EditedShapes
            {...state}
            selectedShape={selectedShape}
            labelPlacement={selectedShape && levelPlacements.get(selectedShape.id)}
            tool={tool}
            paint={editor.newStyle}
            corners={corners}
          />
        )}
        renderOverlay={(state) => (
          <>
            {shapeWithHandles && <ShapeHandles {...state} shape={shapeWithHandles} />}
            <EditorHint editor={editor} />
            <View style={styles.controls}>
              <ShapeControls editor={editor} />
            </View>
          </>
        )}
      />
      {textPoint && (
        <TextSheet
          initialText=""
          onSubmit={(text) => editor.addShape('text', [textPoint], text)}
          onClose={() => setTextPoint(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
