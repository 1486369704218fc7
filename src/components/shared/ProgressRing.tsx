import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/theme/theme';

import { Text } from './Text';

const SIZE = 52;
const STROKE_WIDTH = 5;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ProgressRing({ percent, label }: { percent: number; label: string }) {
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.track} fill={colors.surface} />
          {percent > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={percent === 100 ? colors.success : colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="badge" allowFontScaling={false}>{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
