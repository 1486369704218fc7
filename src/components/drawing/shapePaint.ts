import type { Level } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import { getImpactLevel, type MapShape } from '@/domain/shapes';
import { LEVEL_APPEARANCE } from '@/theme/appearance';

export type ShapePaint = Pick<MapShape, 'stroke' | 'fill'>;

export function getLevelPaint(level: Level): ShapePaint & { level: Level } {
  const { color } = LEVEL_APPEARANCE[level];
  return { level, stroke: color, fill: color };
}

/** Gives an impact area the level and colour of its part. Other shapes are returned unchanged. */
export function applyPartLevel(shape: MapShape, partById: Map<string, PartOutline>): MapShape {
  if (shape.kind !== 'impact') return shape;
  const level = getImpactLevel(shape, shape.partId ? partById.get(shape.partId) : undefined);
  return level === null ? shape : { ...shape, ...getLevelPaint(level) };
}
