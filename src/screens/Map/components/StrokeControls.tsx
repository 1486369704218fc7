import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { STROKE_COLORS } from '@/theme/appearance';
import { colors, radius, sizes, spacing } from '@/theme/theme';

const COLOR_NAMES = Object.keys(STROKE_COLORS) as (keyof typeof STROKE_COLORS)[];

export function StrokeControls({
  value,
  onChange,
}: {
  value: string;
  onChange(color: string): void;
}) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('map.editor.colors')} style={styles.colors}>
      {COLOR_NAMES.map((name) => {
        const color = STROKE_COLORS[name];
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`map.editor.color.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="check" size={18} color={colors.textInverse} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  colors: { flexDirection: 'row' },
  option: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.sm },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
