import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFontScale } from '@/hooks/useFontScale';
import { useIsTablet } from '@/hooks/useIsTablet';
import { colors, radius, sizes, spacing } from '@/theme/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The width that one item with its label needs on average, at the default text size. */
const LABELLED_ITEM_WIDTH = { tabs: 56, tools: 50 };

interface IconBarProps<Value> {
  /** Tabs switch the content. Tools form a radio group, and the active one is filled. */
  variant: 'tabs' | 'tools';
  label?: string;
  items: { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange(value: Value): void;
  railStyle?: StyleProp<ViewStyle>;
}

/** A choice among labelled icons: a bottom bar on a phone and a rail on a tablet. */
export function IconBar<Value extends string>({
  variant,
  label,
  items,
  value,
  onChange,
  railStyle,
}: IconBarProps<Value>) {
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const hasRoomForLabels =
    isTablet || width >= items.length * LABELLED_ITEM_WIDTH[variant] * fontScale;
  const isTabs = variant === 'tabs';
  const role = isTabs ? 'tablist' : 'radiogroup';
  const activeColor = isTabs ? colors.accent : colors.textInverse;
  const activeStyle = isTabs ? isTablet && styles.activeTab : styles.activeTool;

  const buttons = items.map((item) => {
    const isActive = item.value === value;
    const color = isActive ? activeColor : colors.textSecondary;
    return (
      <Touchable
        key={item.value}
        role={isTabs ? 'tab' : 'radio'}
        aria-label={item.label}
        aria-selected={isTabs ? isActive : undefined}
        aria-checked={isTabs ? undefined : isActive}
        onPress={() => onChange(item.value)}
        style={[
          styles.item,
          isTablet ? styles.railItem : styles.bottomItem,
          isActive && activeStyle,
        ]}
      >
        <Icon name={item.icon} size={22} color={color} />
        {(hasRoomForLabels || isActive) && (
          <Text variant={isTablet ? 'badge' : 'tab'} color={color} numberOfLines={1}>
            {item.label}
          </Text>
        )}
      </Touchable>
    );
  });

  if (!isTablet) {
    const margin = isTabs ? 0 : spacing.xs;
    return (
      <View
        role={role}
        aria-label={label}
        style={[styles.bottomBar, { paddingTop: margin, paddingBottom: bottom + margin }]}
      >
        {buttons}
      </View>
    );
  }
  return (
    <Card isList style={[{ width: sizes.tabRail * fontScale }, railStyle]}>
      <ScrollView role={role} aria-label={label} contentContainerStyle={styles.railContent}>
        {buttons}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  bottomBar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
  },
  railContent: { gap: spacing.xs, padding: spacing.xs + 2 },
  item: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.field,
  },
  bottomItem: { flexGrow: 1, minWidth: sizes.touchTarget, minHeight: sizes.control + spacing.sm },
  railItem: { paddingVertical: spacing.md },
  activeTab: { backgroundColor: colors.accentTint },
  activeTool: { backgroundColor: colors.accent },
});
