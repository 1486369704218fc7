import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AuthParamList } from './routes/authRoutes';
import type { MapParamList } from './routes/mapRoutes';
import type { MediaParamList } from './routes/mediaRoutes';
import type { PeopleParamList } from './routes/peopleRoutes';
import type { PlanParamList } from './routes/planRoutes';
import type { ProjectParamList } from './routes/projectRoutes';
import type { SurveyParamList } from './routes/surveyRoutes';
import type { SyncParamList } from './routes/syncRoutes';

export type RootStackParamList = AuthParamList &
  ProjectParamList &
  PlanParamList &
  SurveyParamList &
  MapParamList &
  MediaParamList &
  PeopleParamList &
  SyncParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

export const Stack = createNativeStackNavigator<RootStackParamList>();
