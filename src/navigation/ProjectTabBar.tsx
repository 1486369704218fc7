import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/shared/Icon';
import { IconBar } from '@/components/shared/IconBar';
import { spacing } from '@/theme/theme';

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

export function ProjectTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const names = state.routeNames as TabName[];
  return (
    <IconBar
      variant="tabs"
      items={names.map((name) => ({
        value: name,
        label: t(`projectTab.${name}`),
        icon: TAB_ICONS[name],
      }))}
      value={names[state.index] as TabName}
      onChange={(name) => navigation.navigate(name)}
      railStyle={{ marginLeft: spacing.lg, marginBottom: insets.bottom + spacing.lg }}
    />
  );
}
