import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/shared/Text';
import type { Judgement } from '@/domain/entities';
import { JUDGEMENT_APPEARANCE, type MarkerShape } from '@/theme/appearance';
import { colors, tones } from '@/theme/theme';

export const MARKER_SIZE = 44;
/** The side of the square that a marker's shape covers, without its highlight. */
export const MARKER_SHAPE_SIZE = 32;

const CIRCLE_PATH = 'M-14 0a14 14 0 1 0 28 0a14 14 0 1 0 -28 0Z';

/** Path data centred on the plotted position, in a box of `MARKER_SIZE`. */
const MARKER_PATHS: Record<MarkerShape, string> = {
  triangle: 'M0 -20L18.5 11H-18.5Z',
  diamond: 'M0 -18L18 0L0 18L-18 0Z',
  square: 'M-13 -13H13V13H-13Z',
  circle: CIRCLE_PATH,
  ring: CIRCLE_PATH,
};

const VIEW_BOX = `${-MARKER_SIZE / 2} ${-MARKER_SIZE / 2} ${MARKER_SIZE} ${MARKER_SIZE}`;

interface MarkerSymbolProps {
  judgement: Judgement;
  partNumber?: number;
  isHighlighted?: boolean;
  symbolScale?: number;
}

function getFontSize(partNumber: number): number {
  if (partNumber < 100) return 12.5;
  return partNumber < 1000 ? 10 : 8;
}

/** A part's number in the colour and shape of its judgement. */
export function MarkerSymbol({
  judgement,
  partNumber,
  isHighlighted,
  symbolScale = 1,
}: MarkerSymbolProps) {
  const { tone, markerShape } = JUDGEMENT_APPEARANCE[judgement];
  const { color } = tones[tone];
  const isHollow = markerShape === 'ring';
  const size = MARKER_SIZE * symbolScale;
  return (
    <View aria-hidden style={[styles.symbol, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={styles.shape}>
        {isHighlighted && <Circle r={MARKER_SIZE / 2} fill={color} fillOpacity={0.25} />}
        <Path
          d={MARKER_PATHS[markerShape]}
          fill={isHollow ? colors.surface : color}
          stroke={isHollow ? color : colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      {partNumber !== undefined && (
        <Text
          allowFontScaling={false}
          color={isHollow ? colors.text : colors.textInverse}
          style={[
            styles.number,
            { fontSize: getFontSize(partNumber) * symbolScale, lineHeight: 16 * symbolScale },
          ]}
        >
          {partNumber}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { alignItems: 'center', justifyContent: 'center' },
  shape: { position: 'absolute' },
  number: { fontWeight: '700' },
});
