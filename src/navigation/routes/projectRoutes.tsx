import type { NavigatorScreenParams } from '@react-navigation/native';

import type { User } from '@/domain/entities';
import { isCompanyMember } from '@/domain/permissions';
import { ClientEditorScreen } from '@/screens/Clients/ClientEditorScreen';
import { ClientListScreen } from '@/screens/Clients/ClientListScreen';
import { ProjectDetailScreen } from '@/screens/Projects/ProjectDetailScreen';
import { ProjectEditorScreen } from '@/screens/Projects/ProjectEditorScreen';
import { ProjectInfoScreen } from '@/screens/Projects/ProjectInfoScreen';
import { ProjectListScreen } from '@/screens/Projects/ProjectListScreen';

import type { ProjectTabParamList } from '../ProjectTabs';
import { Stack } from '../stack';

export type ProjectParamList = {
  ProjectList: undefined;
  ProjectDetail: { projectId: string } & Partial<NavigatorScreenParams<ProjectTabParamList>>;
  ProjectInfo: { projectId: string };
  ProjectEditor: { projectId?: string };
  ClientList: undefined;
  ClientEditor: { clientId?: string };
};

export function renderProjectRoutes(user: User) {
  return (
    <Stack.Group>
      <Stack.Screen name="ProjectList" component={ProjectListScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="ProjectInfo" component={ProjectInfoScreen} />
      {isCompanyMember(user) && (
        <>
          <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
          <Stack.Screen name="ClientList" component={ClientListScreen} />
          <Stack.Screen name="ClientEditor" component={ClientEditorScreen} />
        </>
      )}
    </Stack.Group>
  );
}
