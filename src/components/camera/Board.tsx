import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/shared/Text';
import { getBoardMetrics, getCornerSides, type BoardCorner } from '@/domain/board';
import type { BoardText } from '@/domain/entities';
import type { Size } from '@/domain/viewport';
import { colors } from '@/theme/theme';

const LABELLED_FIELDS = ['project', 'part', 'date', 'surveyor'] as const;
const MAX_ROW_LINE_COUNT = 7;
/** In multiples of the font size. It fits the longest label of each language. */
const LABEL_WIDTH = 5.6;

interface BoardProps {
  text: BoardText;
  /** The size of the photo, in layout points. */
  photo: Size;
}

/** Returns the style that puts a `Board` in a corner of its photo. */
export function getBoardPosition({ text, photo }: BoardProps, corner: BoardCorner): ViewStyle {
  const { margin, maxWidth } = getBoardMetrics(photo, text);
  const { isTop, isLeft } = getCornerSides(corner);
  return {
    position: 'absolute',
    maxWidth,
    [isTop ? 'top' : 'bottom']: margin,
    [isLeft ? 'left' : 'right']: margin,
  };
}

/** The site information board. It scales with the photo, so the preview equals the saved image. */
export function Board({ text, photo }: BoardProps) {
  const { t } = useTranslation();
  const { fontSize } = getBoardMetrics(photo, text);
  const rule = fontSize / 12;
  const cell = { paddingHorizontal: fontSize * 0.5, paddingVertical: fontSize * 0.25 };
  const textProps = {
    allowFontScaling: false,
    color: colors.textInverse,
    numberOfLines: MAX_ROW_LINE_COUNT,
    style: { fontSize, lineHeight: fontSize * 1.35 },
  };

  return (
    <View style={[styles.board, { padding: fontSize * 0.4, borderRadius: fontSize * 0.4 }]}>
      <View style={[styles.ruled, { borderWidth: rule }]}>
        {LABELLED_FIELDS.map((field, index) => (
          <View
            key={field}
            style={[styles.row, styles.ruled, index > 0 && { borderTopWidth: rule }]}
          >
            <View
              style={[
                styles.ruled,
                cell,
                { minWidth: fontSize * LABEL_WIDTH, borderRightWidth: rule },
              ]}
            >
              <Text {...textProps}>{t(`camera.board.${field}`)}</Text>
            </View>
            <View style={[styles.value, cell]}>
              <Text variant="strong" {...textProps}>
                {text[field]}
              </Text>
            </View>
          </View>
        ))}
        {text.free !== '' && (
          <View style={[styles.ruled, cell, { borderTopWidth: rule }]}>
            <Text variant="strong" {...textProps}>
              {text.free}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { backgroundColor: colors.board },
  ruled: { borderColor: colors.textInverse },
  row: { flexDirection: 'row' },
  value: { flexShrink: 1 },
});
