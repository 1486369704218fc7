import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { indexParts } from '@/components/drawing/mapContent';
import { BELOW_HEADER_TOASTER_ID, renderToastAction } from '@/components/shared/Toasts';
import type { Drawing, Point } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import { isSameFloor } from '@/domain/floors';
import {
  buildMarkers,
  chooseDrawing,
  findFocusPoint,
  findNextUnplottedPart,
  sortByFloorFirst,
  type Marker,
} from '@/domain/plotting';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePartOutlines } from '@/hooks/usePartOutlines';
import { useRecord } from '@/hooks/useRecord';
import { createPlot, listDrawingPlots, listPlotLinks } from '@/repositories/plots';
import { createRecord, deleteRecord, updateRecord } from '@/repositories/records';

export interface PlotSessionOptions {
  projectId: string;
  drawings: [Drawing, ...Drawing[]];
  partId?: string;
  drawingId?: string;
}

/** What the plot screen shows. */
interface PlotView {
  drawingId: string;
  partId?: string;
  focusPoint?: Point;
  /** The marker that shows its delete button. */
  selectedPlotId?: string;
  /** The marker placed last. It stays editable after the next part has become current. */
  placedPlotId?: string;
}

/** The state and the writes of the plot screen. Every change is saved at once. */
export function usePlotSession({ projectId, drawings, ...initial }: PlotSessionOptions) {
  const { t } = useTranslation();
  const { context } = useAccount();
  const parts = usePartOutlines(projectId);
  const plots = useLiveQuery(['plot'], (database) => listPlotLinks(database, projectId), [
    projectId,
  ]);
  const partById = indexParts(parts);
  const plottedPartIds = new Set(plots.map(({ partId }) => partId));
  const unplottedParts = parts.filter(({ id }) => !plottedPartIds.has(id));

  function getDrawing(drawingId: string | undefined): Drawing {
    return drawings.find(({ id }) => id === drawingId) ?? drawings[0];
  }

  function getPartView(part: PartOutline, openDrawing: Drawing): PlotView {
    const drawingId = chooseDrawing(part, drawings, plots, openDrawing).id;
    const drawingMarkers = buildMarkers(listDrawingPlots(context.database, drawingId), partById);
    return { drawingId, partId: part.id, focusPoint: findFocusPoint(part, drawingMarkers) };
  }

  function getInitialView(): PlotView {
    const openDrawing = getDrawing(initial.drawingId);
    const part = initial.partId
      ? partById.get(initial.partId)
      : sortByFloorFirst(unplottedParts, openDrawing.floor)[0];
    return part ? getPartView(part, openDrawing) : { drawingId: openDrawing.id };
  }

  const [view, setView] = useState(getInitialView);
  const [isAutoAdvancing, setIsAutoAdvancing] = useState(initial.partId === undefined);
  const drawing = getDrawing(view.drawingId);
  const currentPart = view.partId ? partById.get(view.partId) : undefined;
  const placedPlot = useRecord('plot', view.placedPlotId);
  const [placedMarker] = placedPlot ? buildMarkers([placedPlot], partById) : [];

  /** While auto-advancing, a change of floor continues with a part of that floor. */
  function selectDrawing({ id, floor }: Drawing): void {
    const candidates = currentPart ? [currentPart, ...unplottedParts] : unplottedParts;
    const floorPart = isAutoAdvancing
      ? candidates.find((part) => isSameFloor(part.floor, floor))
      : undefined;
    setView({ drawingId: id, partId: (floorPart ?? currentPart)?.id });
  }

  const place = useAction('plot.create', (point: Point) => {
    if (!currentPart) return;
    const placedPlotId = createPlot(context, drawing, currentPart, point).id;
    if (!isAutoAdvancing) {
      setView({ ...view, placedPlotId, selectedPlotId: placedPlotId });
      return;
    }
    const nextPart = findNextUnplottedPart(unplottedParts, currentPart);
    const drawingId = nextPart ? chooseDrawing(nextPart, drawings, plots, drawing).id : drawing.id;
    setView({ drawingId, partId: nextPart?.id, placedPlotId });
  });

  const move = useAction('plot.move', ({ plot }: Marker, [x, y]: Point) =>
    updateRecord(context, 'plot', plot, { x, y }),
  );

  const restore = useAction('plot.restore', ({ plot }: Marker) =>
    createRecord(context, 'plot', plot, plot.id),
  );

  const remove = useAction('plot.delete', (marker: Marker) => {
    deleteRecord(context, 'plot', marker.plot);
    setView({ drawingId: marker.plot.drawingId, partId: marker.part.id });
    const toastId = toast(t('map.plot.markerDeleted', { partNumber: marker.part.partNumber }), {
      toasterId: BELOW_HEADER_TOASTER_ID,
      action: renderToastAction(t('action.undo'), () => {
        toast.dismiss(toastId);
        void restore.run(marker);
      }),
    });
  });

  return {
    ...view,
    drawing,
    plots,
    currentPart,
    placedMarker,
    isCurrentPartPlotted: currentPart !== undefined && plottedPartIds.has(currentPart.id),
    partsByFilter: {
      unplotted: sortByFloorFirst(unplottedParts, drawing.floor),
      plotted: sortByFloorFirst(
        parts.filter(({ id }) => plottedPartIds.has(id)),
        drawing.floor,
      ),
    },
    isAutoAdvancing,
    setIsAutoAdvancing,
    selectPart: (part: PartOutline) => setView(getPartView(part, drawing)),
    selectDrawing,
    selectPlot: (selectedPlotId: string | undefined) => setView({ ...view, selectedPlotId }),
    placeMarker: place.run,
    moveMarker: move.run,
    deleteMarker: remove.run,
  };
}

export type PlotSession = ReturnType<typeof usePlotSession>;
