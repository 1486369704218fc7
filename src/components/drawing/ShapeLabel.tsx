import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/shared/Text';
import type { Level, Point } from '@/domain/entities';
import { DEFAULT_LABEL_OFFSET, LEVEL_LABEL_SIZE } from '@/domain/levelLabels';
import { SHAPE_TEXT, type MapShape } from '@/domain/shapes';
import { LEVEL_APPEARANCE } from '@/theme/appearance';
import { colors, spacing } from '@/theme/theme';

/** Tall enough for the longest text. The box itself draws nothing. */
const TEXT_BOX_HEIGHT = 300;
const LEVEL_FONT_SIZE = 11;

interface ShapeLabelProps {
  shape: MapShape;
  symbolScale?: number;
  isSelected?: boolean;
  /** From the parent's origin to the centre of a level label, before `symbolScale`. */
  offset?: Point;
}

export function hasLabel({ kind }: MapShape): boolean {
  return kind === 'text' || kind === 'impact';
}

/** The text of a text shape, or the level of an impact area, placed at its parent's origin. */
export function ShapeLabel({
  shape,
  symbolScale = 1,
  isSelected,
  offset = DEFAULT_LABEL_OFFSET,
}: ShapeLabelProps) {
  if (shape.kind === 'impact') {
    return (
      shape.level && <LevelLabel level={shape.level} offset={offset} symbolScale={symbolScale} />
    );
  }
  const width = SHAPE_TEXT.maxWidth * symbolScale;
  const height = TEXT_BOX_HEIGHT * symbolScale;
  return (
    <View style={[styles.box, { width, height, left: -width / 2, top: -height / 2 }]}>
      <Text
        allowFontScaling={false}
        color={shape.stroke}
        style={[
          styles.text,
          styles.shapeText,
          isSelected && styles.selectedText,
          {
            fontSize: SHAPE_TEXT.fontSize * symbolScale,
            lineHeight: SHAPE_TEXT.lineHeight * symbolScale,
            paddingHorizontal: spacing.xs * symbolScale,
          },
        ]}
      >
        {shape.text}
      </Text>
    </View>
  );
}

function LevelLabel({
  level,
  offset,
  symbolScale,
}: {
  level: Level;
  offset: Point;
  symbolScale: number;
}) {
  const { t } = useTranslation();
  const { color, textColor } = LEVEL_APPEARANCE[level];
  const width = LEVEL_LABEL_SIZE.width * symbolScale;
  const height = LEVEL_LABEL_SIZE.height * symbolScale;
  return (
    <View
      style={[
        styles.box,
        {
          left: offset[0] * symbolScale - width / 2,
          top: offset[1] * symbolScale - height / 2,
          width,
          height,
          borderRadius: height / 4,
          backgroundColor: color,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        color={textColor}
        style={[styles.text, { fontSize: LEVEL_FONT_SIZE * symbolScale, lineHeight: height }]}
      >
        {t('level.short', { level })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  text: { fontWeight: '700', textAlign: 'center' },
  shapeText: { backgroundColor: colors.surfaceTranslucent },
  selectedText: { borderWidth: 2, borderColor: colors.accent, borderRadius: spacing.xs },
});
