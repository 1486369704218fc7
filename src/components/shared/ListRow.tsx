import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { colors, radius, sizes, spacing, tones, type Tone } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** In a row with an icon, `trailing` moves below the text if it would leave less than this width. */
const MIN_TEXT_WIDTH = 120;

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron, inside the pressable area. */
  trailing?: ReactNode;
  /** Buttons beside the pressable area. */
  actions?: ReactNode;
  onPress?(): void;
  role?: 'button' | 'radio' | 'checkbox';
  /** The state of a `radio` or `checkbox` row, or the highlight of a `button` row. */
  isSelected?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  trailing,
  actions,
  onPress,
  role = 'button',
  isSelected = false,
  disabled,
}: ListRowProps) {
  const isButton = role === 'button';
  const hasChevron = onPress && isButton && !actions && !trailing;
  const fontScale = useFontScale();
  const minTextWidth = icon ? MIN_TEXT_WIDTH * fontScale : 0;
  const content = (
    <>
      {role === 'checkbox' && <CheckMark isChecked={isSelected} />}
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: minTextWidth }]}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" size={18} color={colors.textSecondary} />}
      {role === 'radio' && isSelected && <Icon name="check" color={colors.accent} />}
    </>
  );
  const contentStyle = [styles.content, actions ? styles.besideActions : null];
  return (
    <View style={[styles.row, isButton && isSelected && styles.highlighted]}>
      {onPress ? (
        <Touchable
          role={role}
          aria-checked={isButton ? undefined : isSelected}
          disabled={disabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tones[tone].color} />
    </View>
  );
}

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View style={[styles.checkMark, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={16} color={colors.textInverse} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: colors.accentTint },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  besideActions: { paddingRight: spacing.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  checkMark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
});
