import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { radius, sizes, spacing, tones, type Tone } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The action moves below the text when it would leave the text less than this width. */
const MIN_TEXT_WIDTH = 140;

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
  const fontScale = useFontScale();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
          <Touchable
            hitSlop={{ left: spacing.xl }}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="strong" color={color}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  action: {
    minHeight: sizes.touchTarget,
    // The touch target is higher than the label, so it may take the padding.
    marginVertical: -spacing.md,
    justifyContent: 'center',
  },
});
