import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/shared/Card';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { useIsTablet } from '@/hooks/useIsTablet';
import { colors, radius, sizes, spacing } from '@/theme/theme';

import type { ProjectTabParamList } from './ProjectTabs';

type TabName = keyof ProjectTabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Plan: 'list',
  Drawings: 'layers',
  Survey: 'clipboard',
  Map: 'map',
  Reports: 'file-text',
  Government: 'send',
};

/** The width that one tab with its label needs on average, at the default text size. */
const LABELLED_TAB_WIDTH = 56;

/** Bottom tabs on a phone and a left rail on a tablet. */
export function ProjectTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForLabels =
    isTablet || width >= state.routes.length * LABELLED_TAB_WIDTH * fontScale;

  const tabs = state.routes.map((route, index) => {
    const name = route.name as TabName;
    const label = t(`projectTab.${name}`);
    const isActive = index === state.index;
    const color = isActive ? colors.accent : colors.textSecondary;
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={() => navigation.navigate(name)}
        style={[
          styles.tab,
          isTablet ? styles.railTab : styles.bottomTab,
          isTablet && isActive && styles.activeRailTab,
        ]}
      >
        <Icon name={TAB_ICONS[name]} size={22} color={color} />
        {(hasRoomForLabels || isActive) && (
          <Text variant={isTablet ? 'badge' : 'tab'} color={color} numberOfLines={1}>
            {label}
          </Text>
        )}
      </Touchable>
    );
  });

  if (!isTablet) {
    return (
      <View role="tablist" style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>
        {tabs}
      </View>
    );
  }
  return (
    <Card
      isList
      style={[
        styles.rail,
        { width: sizes.tabRail * fontScale, marginBottom: insets.bottom + spacing.lg },
      ]}
    >
      <ScrollView role="tablist" contentContainerStyle={styles.railContent}>
        {tabs}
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
  rail: { marginLeft: spacing.lg },
  railContent: { gap: spacing.xs, padding: spacing.xs + 2 },
  tab: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  bottomTab: { flexGrow: 1, minWidth: sizes.touchTarget, minHeight: sizes.control + spacing.sm },
  railTab: { paddingVertical: spacing.md, borderRadius: radius.field },
  activeRailTab: { backgroundColor: colors.accentTint },
});
