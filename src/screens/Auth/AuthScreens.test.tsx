import { fireEvent, screen } from '@testing-library/react-native';

import type { Interceptor } from '../../../dev/fake-api/FakeApi';
import { press, renderApp, t } from '../../../test/renderApp';
import { buildErrorResponse, stubRoutes } from '../../../test/stubRoutes';

const CODE = '7K2M-Q9XD-41VB-HT8C-ZP3N';
const NORMALIZED_CODE = CODE.replaceAll('-', '');

function renderSignedOut(intercept?: Interceptor) {
  return renderApp({ isSignedIn: false, intercept });
}

async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function signIn({ email, password }: { email: string; password: string }): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await press('Sign in');
}

async function enterInvitationCode(code: string): Promise<void> {
  await press(/Use an invitation/);
  await fillField('Code', code);
  await press('Continue');
}

describe('sign-in', () => {
  test('opens the project list', async () => {
    const { account } = await renderSignedOut();

    await signIn({ ...account, email: ` ${account.email.toUpperCase()} ` });

    expect(await screen.findByText(t('projects.title'))).toBeOnTheScreen();
  });

  test('names the empty fields', async () => {
    await renderSignedOut();

    await press('Sign in');

    expect(await screen.findAllByText(t('validation.required'))).toHaveLength(2);
  });

  test('reports bad credentials and keeps the address', async () => {
    const { account } = await renderSignedOut();

    await signIn({ ...account, password: `${account.password}x` });

    expect(await screen.findByText(t('auth.error.invalidCredentials'))).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(account.email);
  });

  test('reports an unreachable server', async () => {
    const app = await renderSignedOut();
    await app.setOnline(false);

    await signIn(app.account);

    expect(await screen.findByText(t('auth.error.unreachable'))).toBeOnTheScreen();
  });

  test('reports the rate limit', async () => {
    const { account } = await renderSignedOut(() => buildErrorResponse(429, 'rate_limited'));

    await signIn(account);

    expect(await screen.findByText(t('auth.error.rateLimited'))).toBeOnTheScreen();
  });

  test('explains an ended session and fills in its address', async () => {
    const app = await renderApp();
    app.fakeApi.sessions.expireTokens('access');
    app.fakeApi.sessions.expireTokens('refresh');

    await app.notifyChange();

    expect(await screen.findByText(t('auth.signIn.expiredTitle'))).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(app.account.email);
  });
});

describe('invitation', () => {
  const preview = { email: 'invitee@sekimap.example', role: 'surveyor', companyName: 'Inviter' };

  test('accepts a pasted link in place of the code', async () => {
    const routes = stubRoutes({ 'POST /auth/invitation/preview': { status: 200, body: preview } });
    await renderSignedOut(routes.intercept);

    await enterInvitationCode(`https://sekimap.example/invitation?language=en#${CODE}`);

    expect(await screen.findByText('Inviter · Surveyor')).toBeOnTheScreen();
    expect(routes.listBodies('POST /auth/invitation/preview')).toEqual([{ code: NORMALIZED_CODE }]);
  });

  test('refuses an incomplete code', async () => {
    await renderSignedOut();

    await enterInvitationCode(CODE.slice(0, -1));

    expect(await screen.findByText(t('auth.validation.code'))).toBeOnTheScreen();
  });

  test('reports an expired code', async () => {
    await renderSignedOut(() => buildErrorResponse(422, 'invalid_code', 'code'));

    await enterInvitationCode(CODE);

    expect(await screen.findByText(t('auth.error.invalidCode'))).toBeOnTheScreen();
  });

  test('asks before the typed name is lost', async () => {
    await renderSignedOut(() => ({ status: 200, body: preview }));
    await enterInvitationCode(CODE);
    await fillField('Name', 'Test Invitee');

    await press('Back');

    expect(await screen.findByText(t('form.discardTitle'))).toBeOnTheScreen();
  });

  test('refuses a short password', async () => {
    await renderSignedOut(() => ({ status: 200, body: preview }));
    await enterInvitationCode(CODE);

    await fillField('Name', 'Test Invitee');
    await fillField('Password', 'short');
    await press('Create account');

    expect(await screen.findByText(t('auth.validation.passwordTooShort'))).toBeOnTheScreen();
  });
});

test('a password reset request does not say whether the address exists', async () => {
  const email = 'someone@sekimap.example';
  await renderSignedOut(() => ({ status: 204 }));
  await fillField('E-mail', email);

  await press('Forgot your password?');
  await press('Send code');

  expect(await screen.findByText(/^If someone@sekimap.example has an account/)).toBeOnTheScreen();
});
