import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DrawingCanvas } from '@/components/drawing/DrawingCanvas';
import { useMapContent } from '@/components/drawing/mapContent';
import type { Drag } from '@/components/drawing/useCanvasGestures';
import { Chip } from '@/components/shared/Chip';
import { IconButton } from '@/components/shared/IconButton';
import type { Point } from '@/domain/entities';
import { isOnDrawing, translatePoint } from '@/domain/geometry';
import { findTouchedMarker, getPlotPoint, type Marker } from '@/domain/plotting';
import { findTouchedIndex, type Frame } from '@/domain/viewport';
import { useIsTablet } from '@/hooks/useIsTablet';
import { colors, radius, shadows, spacing } from '@/theme/theme';

import type { PlotSession } from '../hooks/usePlotSession';
import { DraggableMarker } from './DraggableMarker';
import { PartSummary } from './PartSummary';

const DRAWING_CENTER: Point = [0.5, 0.5];

interface PlotCanvasProps {
  session: PlotSession;
  isReadOnly: boolean;
}

/** Only the current part's markers and the one placed last can be dragged, so panning moves no other. */
export function PlotCanvas({ session, isReadOnly }: PlotCanvasProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drawing, currentPart, placedMarker } = session;
  const { markers, shapes } = useMapContent(drawing);
  // On a phone the legend's rounded corners overlap the canvas.
  const bottomInset = useIsTablet() ? 0 : radius.card;

  const isEditable = ({ plot }: Marker): boolean =>
    !isReadOnly && (plot.partId === currentPart?.id || plot.id === session.placedPlotId);
  const editableMarkers = markers.filter(isEditable);
  const editableIds = editableMarkers.map(({ plot }) => plot.id);
  const editablePoints = editableMarkers.map(({ plot }) => getPlotPoint(plot));

  const placeAction = {
    label: t('map.plot.placeAtCenter'),
    run: () => session.placeMarker(DRAWING_CENTER),
  };

  function handleTap(point: Point, frame: Frame): void {
    const marker = findTouchedMarker(markers, point, frame);
    if (marker && isEditable(marker)) {
      session.selectPlot(marker.plot.id === session.selectedPlotId ? undefined : marker.plot.id);
    } else if (marker) {
      navigation.navigate('PartSurvey', { partId: marker.part.id });
    } else if (!isReadOnly && isOnDrawing(point)) {
      void session.placeMarker(point);
    }
  }

  function handleDragEnd({ target, start, end }: Drag<string>): void {
    const marker = markers.find(({ plot }) => plot.id === target);
    if (!marker) return;
    void session.moveMarker(marker, translatePoint(getPlotPoint(marker.plot), start, end));
  }

  return (
    <DrawingCanvas<string>
      drawing={drawing}
      markers={markers}
      overlayPlotIds={editableIds}
      shapes={shapes}
      highlightedPartId={currentPart?.id}
      focusPoint={session.focusPoint}
      bottomInset={bottomInset}
      drawingActions={currentPart && !isReadOnly ? [placeAction] : undefined}
      onTap={handleTap}
      onDragEnd={handleDragEnd}
      findDragTarget={(point, frame) => {
        'worklet';
        return editableIds[findTouchedIndex(editablePoints, point, frame)] ?? null;
      }}
      renderOverlay={(state) => (
        <>
          {editableMarkers.map((marker) => (
            <DraggableMarker
              key={marker.plot.id}
              {...state}
              marker={marker}
              isSelected={marker.plot.id === session.selectedPlotId}
              onMove={session.moveMarker}
              onDelete={session.deleteMarker}
            />
          ))}
          <View style={styles.topBar}>
            {currentPart && (
              <View aria-live="polite" style={styles.currentPart}>
                <PartSummary part={currentPart} />
              </View>
            )}
            {placedMarker && !isReadOnly && (
              <IconButton
                icon="rotate-ccw"
                label={t('map.plot.undo', { partNumber: placedMarker.part.partNumber })}
                onPress={() => session.deleteMarker(placedMarker)}
                style={styles.undo}
              />
            )}
          </View>
          {!isReadOnly && (
            <View style={[styles.autoAdvance, { bottom: bottomInset + spacing.md }]}>
              <Chip
                role="checkbox"
                icon={session.isAutoAdvancing ? 'check-square' : 'square'}
                label={t('map.plot.autoAdvance')}
                isSelected={session.isAutoAdvancing}
                onPress={() => session.setIsAutoAdvancing(!session.isAutoAdvancing)}
              />
            </View>
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  currentPart: {
    flexShrink: 1,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  undo: { marginLeft: 'auto', ...shadows.raised },
  autoAdvance: {
    position: 'absolute',
    left: spacing.md,
    borderRadius: radius.full,
    ...shadows.raised,
  },
});
