import type { PathConfigMap } from '@react-navigation/native';

import { ForgotPasswordScreen } from '@/screens/Auth/ForgotPasswordScreen';
import { InvitationScreen } from '@/screens/Auth/InvitationScreen';
import { PasswordResetScreen } from '@/screens/Auth/PasswordResetScreen';
import { SignInScreen } from '@/screens/Auth/SignInScreen';

import { Stack } from '../stack';

export type AuthParamList = {
  SignIn: undefined;
  Invitation: { code?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  PasswordReset: { code?: string; email?: string } | undefined;
};

/** The server's landing pages link to these paths. */
export const authLinkPaths: PathConfigMap<AuthParamList> = {
  Invitation: 'invitation',
  PasswordReset: 'password-reset',
};

export function renderAuthRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      {renderOneTimeCodeRoutes()}
    </Stack.Group>
  );
}

/** An e-mailed link can be opened with or without a session, so both navigators have these. */
export function renderOneTimeCodeRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Invitation" component={InvitationScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Group>
  );
}
