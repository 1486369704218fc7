import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, tones, type Tone } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A banner for a warning, an error, or an offline or read-only state. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon = 'alert-triangle',
  action,
}: NoticeProps) {
  const { color, tint } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <Text variant={message ? 'strong' : 'label'} color={color}>
          {title}
        </Text>
        {message && (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="strong" color={color}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    // The touch target is wider than a short label, so it may take part of the gap.
    marginLeft: -spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
