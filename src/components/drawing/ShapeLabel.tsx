import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/shared/Text';
import type { Level } from '@/domain/entities';
import { SHAPE_TEXT, type MapShape } from '@/domain/shapes';
import { LEVEL_APPEARANCE } from '@/theme/appearance';
import { colors, spacing } from '@/theme/theme';

/** Tall enough for the longest text. The box itself draws nothing. */
const TEXT_BOX_HEIGHT = 300;
const LEVEL_LABEL = { offset: 6, width: 24, height: 16, fontSize: 11 };

interface ShapeLabelProps {
  shape: MapShape;
  symbolScale?: number;
  isSelected?: boolean;
}

export function hasLabel({ kind }: MapShape): boolean {
  return kind === 'text' || kind === 'impact';
}

/** The text of a text shape, or the level of an impact area, placed at its parent's origin. */
export function ShapeLabel({ shape, symbolScale = 1, isSelected }: ShapeLabelProps) {
  if (shape.kind === 'impact') {
    return shape.level && <LevelLabel level={shape.level} symbolScale={symbolScale} />;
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

function LevelLabel({ level, symbolScale }: { level: Level; symbolScale: number }) {
  const { t } = useTranslation();
  const { color, textColor } = LEVEL_APPEARANCE[level];
  const offset = LEVEL_LABEL.offset * symbolScale;
  const height = LEVEL_LABEL.height * symbolScale;
  return (
    <View
      style={[
        styles.box,
        {
          left: offset,
          top: offset,
          width: LEVEL_LABEL.width * symbolScale,
          height,
          borderRadius: height / 4,
          backgroundColor: color,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        color={textColor}
        style={[styles.text, { fontSize: LEVEL_LABEL.fontSize * symbolScale, lineHeight: height }]}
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
