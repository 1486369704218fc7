import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { colors, radius, sizes, spacing } from '@/theme/theme';

import { Text } from '../Text';
import { FieldScrollerContext } from './useFieldScroller';

export interface FieldProps {
  label: string;
  /** The name under which a form scrolls to this field. */
  name?: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control and the error or hint below it. */
export function FieldFrame({
  label,
  name,
  error,
  hint,
  isOptional,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const scroller = use(FieldScrollerContext);
  return (
    <View
      ref={(view) => {
        if (name) scroller?.registerField(name, view);
      }}
      collapsable={false}
      style={[styles.frame, style]}
    >
      <View style={styles.labels}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {isOptional && <Text variant="caption">{t('form.optional')}</Text>}
      </View>
      {children}
      {error ? (
        <Text variant="caption" role="alert" color={colors.danger}>
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

/** Puts fields side by side in equal widths, and stacks them when they do not fit. */
export function FieldRow({
  minFieldWidth = 140,
  children,
}: {
  minFieldWidth?: number;
  children: ReactNode[];
}) {
  const flexBasis = minFieldWidth * useFontScale();
  return (
    <View style={styles.row}>
      {children.map((child, index) => (
        <View key={index} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
          {child}
        </View>
      ))}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    gap: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger, backgroundColor: colors.surface },
});

const styles = StyleSheet.create({
  frame: { gap: spacing.xs + 2 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
});
