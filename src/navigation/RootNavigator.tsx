import { useAccount } from '@/hooks/useAccount';

import { renderAuthRoutes } from './routes/authRoutes';
import { renderMapRoutes } from './routes/mapRoutes';
import { renderMediaRoutes } from './routes/mediaRoutes';
import { renderPeopleRoutes } from './routes/peopleRoutes';
import { renderPlanRoutes } from './routes/planRoutes';
import { renderProjectRoutes } from './routes/projectRoutes';
import { renderSurveyRoutes } from './routes/surveyRoutes';
import { renderSyncRoutes } from './routes/syncRoutes';
import { Stack } from './stack';

const SCREEN_OPTIONS = { headerShown: false };

export function SignedOutNavigator() {
  return <Stack.Navigator screenOptions={SCREEN_OPTIONS}>{renderAuthRoutes()}</Stack.Navigator>;
}

/** A screen that the user's role forbids is not registered, so no link or action can reach it. */
export function SignedInNavigator() {
  const { user } = useAccount();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {renderProjectRoutes(user)}
      {renderPlanRoutes()}
      {renderSurveyRoutes()}
      {renderMapRoutes()}
      {renderMediaRoutes()}
      {renderPeopleRoutes(user)}
      {renderSyncRoutes()}
    </Stack.Navigator>
  );
}
