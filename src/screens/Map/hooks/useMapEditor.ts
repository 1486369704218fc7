import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { indexParts, useMapContent } from '@/components/drawing/mapContent';
import { applyPartLevel, getLevelPaint } from '@/components/drawing/shapePaint';
import type { Drawing, Level, Point, ShapeKind } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import { MAX_SHAPE_POINT_COUNT } from '@/domain/limits';
import { findEnclosedPart } from '@/domain/plotting';
import { applyDraft, editShape, type MapDraft, type Outline } from '@/domain/shapeEdits';
import { isValidGeometry, type MapShape } from '@/domain/shapes';
import { useAccount } from '@/hooks/useAccount';
import { usePartOutlines } from '@/hooks/usePartOutlines';
import { STROKE_COLORS } from '@/theme/appearance';

import { useMapDraft } from './useMapDraft';

export type Tool = 'select' | ShapeKind;

/** The link and level of the next impact area. */
interface ImpactPreset {
  partId: string | null;
  level: Level;
  /** False lets a marker inside the new area decide. */
  isChosen: boolean;
}

/** The state and the commands of the map editor. A style command applies to the selected shape and to later ones. */
export function useMapEditor(drawing: Drawing, initialPartId: string | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { context } = useAccount();
  const { projectId } = drawing;
  const { markers, savedShapes } = useMapContent(drawing);
  const parts = usePartOutlines(projectId);
  const { draft, pushDraft, commitDraft, ...history } = useMapDraft(drawing);
  const [chosenTool, setChosenTool] = useState<Tool>(
    initialPartId || savedShapes.length === 0 ? 'impact' : 'select',
  );
  const [selectedId, setSelectedId] = useState<string>();
  const [stroke, setStroke] = useState<string>(STROKE_COLORS.black);
  const [preset, setPreset] = useState<ImpactPreset>({
    partId: initialPartId ?? null,
    level: 1,
    isChosen: initialPartId !== undefined,
  });

  const partById = indexParts(parts);
  const shapes = applyDraft(savedShapes, draft).map((shape) => applyPartLevel(shape, partById));
  const { outline } = draft;
  const tool = outline?.kind ?? chosenTool;
  const selectedShape = outline ? undefined : shapes.find(({ id }) => id === selectedId);
  const linkedPartId = selectedShape ? selectedShape.partId : preset.partId;
  const linkedPart = linkedPartId ? partById.get(linkedPartId) : undefined;

  function getNewStyle(
    kind: Tool,
    points: Point[],
  ): Pick<MapShape, 'partId' | 'level' | 'stroke' | 'fill'> {
    if (kind !== 'impact') return { partId: null, level: null, stroke, fill: null };
    const presetPart = preset.partId ? partById.get(preset.partId) : undefined;
    const part = preset.isChosen ? presetPart : findEnclosedPart(points, markers);
    return { partId: part?.id ?? null, ...getLevelPaint(part?.level ?? preset.level) };
  }

  function withNewShape(kind: ShapeKind, points: Point[], text: string | null = null): MapDraft {
    const shape = { id: context.createId(), kind, points, text, ...getNewStyle(kind, points) };
    setSelectedId(shape.id);
    return editShape({ ...draft, outline: null }, savedShapes, shape.id, shape);
  }

  function changeSelected(changes: Partial<MapShape>): void {
    if (!selectedShape) return;
    const shape = { ...selectedShape, ...changes };
    if (isValidGeometry(shape.kind, shape.points))
      pushDraft(editShape(draft, savedShapes, shape.id, shape));
  }

  /** Returns the draft with its outline closed, or undefined after showing why it cannot be. */
  function closeOutline(): MapDraft | undefined {
    if (!outline) return draft;
    if (isValidGeometry(outline.kind, outline.points))
      return withNewShape(outline.kind, outline.points);
    toast.error(t('map.editor.needsArea'), { id: 'needsArea' });
    return undefined;
  }

  function setImpact(part: PartOutline | undefined, level: Level): void {
    const partId = part?.id ?? null;
    setPreset({ partId: selectedShape ? null : partId, level, isChosen: !selectedShape });
    changeSelected({ partId, ...getLevelPaint(level) });
  }

  const newStyle = getNewStyle(tool, []);
  const style = selectedShape ?? newStyle;

  return {
    ...history,
    drawing,
    parts,
    markers,
    shapes,
    outline,
    tool,
    selectedShape,
    linkedPart,
    /** The style of the next shape. */
    newStyle,
    /** The style that the controls show. */
    style,
    selectShape: setSelectedId,
    changeSelected,
    selectTool(nextTool: Tool): void {
      if (nextTool === tool) return;
      if (outline) {
        const isValid = isValidGeometry(outline.kind, outline.points);
        pushDraft(
          isValid ? withNewShape(outline.kind, outline.points) : { ...draft, outline: null },
        );
      }
      if (nextTool !== 'select') setSelectedId(undefined);
      setChosenTool(nextTool);
    },
    addShape(kind: ShapeKind, points: Point[], text?: string): void {
      if (isValidGeometry(kind, points)) pushDraft(withNewShape(kind, points, text));
    },
    addCorners(kind: Outline['kind'], corners: Point[]): void {
      const points = [...(outline?.points ?? []), ...corners];
      if (points.length <= MAX_SHAPE_POINT_COUNT)
        pushDraft({ ...draft, outline: { kind, points } });
      else toast.error(t('map.editor.tooManyCorners', { limit: MAX_SHAPE_POINT_COUNT }));
    },
    finishOutline(): void {
      const closedDraft = closeOutline();
      if (closedDraft) pushDraft(closedDraft);
    },
    cancelOutline: () => pushDraft({ ...draft, outline: null }),
    deleteSelected(): void {
      if (selectedShape) pushDraft(editShape(draft, savedShapes, selectedShape.id, null));
    },
    setStroke(color: string): void {
      setStroke(color);
      changeSelected({ stroke: color });
    },
    setLevel(level: Level): void {
      const isUnlinking = linkedPart?.level && linkedPart.level !== level;
      if (isUnlinking) toast.info(t('map.editor.unlinked', { partNumber: linkedPart.partNumber }));
      setImpact(isUnlinking ? undefined : linkedPart, level);
    },
    linkPart: (part: PartOutline | undefined) =>
      setImpact(part, part?.level ?? style.level ?? preset.level),
    save(): void {
      const closedDraft = closeOutline();
      if (!closedDraft || !commitDraft(closedDraft)) return;
      toast.success(t('form.saved'));
      navigation.goBack();
    },
  };
}

export type MapEditor = ReturnType<typeof useMapEditor>;
