import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { colors, radius, sizes, spacing, tones, type Tone } from '@/theme/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** The width that keeps a long word of a tile without an icon or a dot on one line. */
const MIN_TEXT_TILE_WIDTH = 88;

export interface TileOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  dotColor?: string;
  tone?: Tone;
}

interface TileFieldProps<Value> extends FieldProps {
  options: TileOption<Value>[];
  value: Value | null;
  /** Also called for the selected tile, so that an optional choice can be cleared. */
  onChange(value: Value): void;
  columnCount: number;
}

/** A choice among large outlined tiles. */
export function TileField<Value>({
  options,
  value,
  onChange,
  columnCount,
  ...field
}: TileFieldProps<Value>) {
  // A basis just above 1 / (columnCount + 1) wraps after columnCount tiles, whatever the gap is.
  const flexBasis = `${100 / (columnCount + 1) + 1}%` as const;
  const minWidth = MIN_TEXT_TILE_WIDTH * useFontScale();
  return (
    <FieldFrame {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const { color, tint } = tones[option.tone ?? 'accent'];
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              disabled={field.disabled && !isSelected}
              onPress={field.disabled ? undefined : () => onChange(option.value)}
              style={[
                styles.tile,
                { flexBasis },
                option.icon ? styles.withIcon : styles.centered,
                !option.icon && !option.dotColor && { minWidth },
                isSelected && { borderColor: color, backgroundColor: tint },
              ]}
            >
              {option.icon && <Icon name={option.icon} color={color} />}
              {option.dotColor && (
                <View style={[styles.dot, { backgroundColor: option.dotColor }]} />
              )}
              <Text
                variant="label"
                color={isSelected ? color : colors.text}
                style={[styles.label, !option.icon && styles.centeredLabel]}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  withIcon: { minHeight: sizes.control + spacing.xs, paddingLeft: spacing.md },
  centered: { justifyContent: 'center', gap: spacing.xs + 2, paddingHorizontal: 2 },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radius.full },
  label: { flexShrink: 1, fontSize: 14 },
  centeredLabel: { textAlign: 'center' },
});
