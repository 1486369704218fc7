import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';

import type { Project } from '@/domain/entities';
import { isCompanyMember } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useIsTablet } from '@/hooks/useIsTablet';
import { DrawingsTab } from '@/screens/Drawings/DrawingsTab';
import { GovernmentTab } from '@/screens/Government/GovernmentTab';
import { MapTab } from '@/screens/Map/MapTab';
import { PlanTab } from '@/screens/Plan/PlanTab';
import { ReportsTab } from '@/screens/Reports/ReportsTab';
import { SurveyTab } from '@/screens/Survey/SurveyTab';
import { colors } from '@/theme/theme';

import { ProjectTabBar } from './ProjectTabBar';

export type ProjectTabParamList = {
  Plan: undefined;
  Drawings: undefined;
  Survey: { filter?: 'unsurveyed' | 'unplotted' | 'pendingAnalysis' } | undefined;
  Map: undefined;
  Reports: undefined;
  Government: undefined;
};

export interface ProjectTabProps {
  project: Project;
}

const Tab = createBottomTabNavigator<ProjectTabParamList>();

interface ProjectTabsProps extends ProjectTabProps {
  initialTab: keyof ProjectTabParamList;
}

/** Memoized, because each render also renders every tab that has been opened. */
export const ProjectTabs = memo(function ProjectTabs({ project, initialTab }: ProjectTabsProps) {
  const { user } = useAccount();
  const isTablet = useIsTablet();
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      tabBar={(props) => <ProjectTabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isTablet ? 'left' : 'bottom',
        sceneStyle: { backgroundColor: colors.transparent },
      }}
    >
      <Tab.Screen name="Plan">{() => <PlanTab project={project} />}</Tab.Screen>
      <Tab.Screen name="Drawings">{() => <DrawingsTab project={project} />}</Tab.Screen>
      <Tab.Screen name="Survey">{() => <SurveyTab project={project} />}</Tab.Screen>
      <Tab.Screen name="Map">{() => <MapTab project={project} />}</Tab.Screen>
      <Tab.Screen name="Reports">{() => <ReportsTab project={project} />}</Tab.Screen>
      {isCompanyMember(user) && (
        <Tab.Screen name="Government">{() => <GovernmentTab project={project} />}</Tab.Screen>
      )}
    </Tab.Navigator>
  );
});
