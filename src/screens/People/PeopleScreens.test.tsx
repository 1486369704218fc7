import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Invitation } from '@/api/people';

import {
  press,
  renderApp,
  t,
  type RenderAppOptions,
  type SeedContext,
} from '../../../test/renderApp';
import { seedProject } from '../../../test/seedProject';
import { buildErrorResponse, stubRoutes } from '../../../test/stubRoutes';

const INVITEE_EMAIL = 'invitee@sekimap.example';

async function renderWithRoutes<Seeded>(options: RenderAppOptions<Seeded> = {}) {
  const routes = stubRoutes({});
  const app = await renderApp({ ...options, intercept: routes.intercept });

  function setInvitation(status: Invitation['status']): void {
    const invitation: Invitation = {
      id: 'invitation-1',
      email: INVITEE_EMAIL,
      role: 'surveyor',
      companyId: app.company.id,
      status,
      expiresAt: '2027-01-17T12:00:00Z',
    };
    routes.responses['GET /invites'] = { status: 200, body: { invitations: [invitation] } };
  }

  return { ...app, ...routes, setInvitation };
}

async function openFromMenu(label: string): Promise<void> {
  await press('Account menu');
  fireEvent.press(await screen.findByText(label));
}

async function fillInvitation(email = INVITEE_EMAIL): Promise<void> {
  await openFromMenu('Members');
  await press('Invite a member');
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
}

describe('members', () => {
  test('an invitation carries the chosen role and language', async () => {
    const app = await renderWithRoutes();
    await fillInvitation();

    await press('Admin', 'radio');
    await press('日本語', 'radio');
    await press('Send invitation');

    expect(app.listBodies('POST /invites')).toEqual([
      { email: INVITEE_EMAIL, role: 'admin', companyId: app.company.id, language: 'ja' },
    ]);
    expect(await screen.findByText('Admin · Waiting to be sent')).toBeOnTheScreen();
  });

  test('a refused address stays in the form with the reason', async () => {
    const { account } = await renderApp();
    await fillInvitation(account.email);

    await press('Send invitation');

    expect(await screen.findByText(t('auth.error.emailTaken'))).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(account.email);
  });

  test('closing a filled form asks first', async () => {
    await renderWithRoutes();
    await fillInvitation();

    await press('Close');

    expect(await screen.findByText(t('form.discardTitle'))).toBeOnTheScreen();
  });

  test('an undelivered invitation can be resent', async () => {
    const app = await renderWithRoutes();
    app.setInvitation('failed');
    await openFromMenu('Members');
    fireEvent.press(await screen.findByText(/Could not be delivered/));
    app.responses['POST /invites/invitation-1/resend'] = { status: 200, body: {} };
    app.setInvitation('queued');

    await press(/^Resend/);

    expect(await screen.findByText(/Waiting to be sent/)).toBeOnTheScreen();
    expect(app.listBodies('POST /invites/invitation-1/resend')).toHaveLength(1);
  });

  test('a failed invitation list can be retried', async () => {
    const app = await renderWithRoutes();
    app.responses['GET /invites'] = buildErrorResponse(503, 'unavailable');
    await openFromMenu('Members');
    await screen.findByText(t('people.invitations.loadFailed'));
    app.setInvitation('sent');

    await press('Try again');

    expect(await screen.findByText(INVITEE_EMAIL)).toBeOnTheScreen();
  });

  test('offline, the last list is read-only and says why', async () => {
    const app = await renderWithRoutes();
    app.setInvitation('sent');
    await openFromMenu('Members');
    await screen.findByText(INVITEE_EMAIL);

    await app.setOnline(false);

    expect(await screen.findByText(t('people.offlineMessage'))).toBeOnTheScreen();
    expect(screen.getByText(INVITEE_EMAIL)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite a member' })).toBeDisabled();
  });

  test('a promotion is sent only after it is confirmed', async () => {
    const app = await renderWithRoutes({ seed: ({ company }) => company.addSurveyor() });
    const { user } = app.seeded;
    const route = `PUT /users/${user.id}/role`;
    app.responses[route] = { status: 200, body: { ...user, role: 'admin' } };
    await openFromMenu('Members');
    fireEvent.press(await screen.findByText(user.displayName));
    fireEvent.press(screen.getByRole('radio', { name: 'Admin' }));
    await screen.findByText('Make Test Surveyor an admin?');
    expect(app.listBodies(route)).toEqual([]);

    await press('Change role');

    expect(app.listBodies(route)).toEqual([{ role: 'admin' }]);
  });

  test('the last admin cannot choose another role', async () => {
    await renderWithRoutes();
    await openFromMenu('Members');

    fireEvent.press(await screen.findByText('Test Admin (you)'));

    expect(await screen.findByText(t('auth.error.lastAdmin'))).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Surveyor' })).toBeDisabled();
  });

  test('the screen closes when its admin is demoted', async () => {
    const app = await renderWithRoutes();
    await openFromMenu('Members');
    await screen.findByText('Test Admin (you)');

    const { user } = app.account;
    app.fakeApi.state.users.set(user.id, { ...user, role: 'surveyor' });
    await app.notifyChange();

    await waitFor(() => expect(screen.queryByText('Test Admin (you)')).toBeNull());
  });
});

test('a surveyor views a partner with its people and projects, and cannot manage it', async () => {
  const app = await renderWithRoutes({
    role: 'surveyor',
    async seed({ api, company }) {
      const { user } = await company.addPartner('Partner A', 'Partner User');
      await seedProject(api, { project: { partnerCompanyIds: [user.companyId] } });
    },
  });
  await openFromMenu('Partners');

  fireEvent.press(await screen.findByText('1 person · 1 project'));

  expect(await screen.findByText('Partner User')).toBeOnTheScreen();
  expect(screen.getByText(t('people.viewOnly'))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Invite|Rename|Partner User/ })).toBeNull();
  expect(app.listBodies('GET /invites')).toEqual([]);
});

describe('account', () => {
  test('choosing a language translates the app', async () => {
    await renderApp();
    await openFromMenu('Account');

    await press('日本語', 'radio');

    expect(await screen.findByText('表示言語')).toBeOnTheScreen();
  });

  test('storage counts the account’s files', async () => {
    const { services, account } = await renderApp();
    await services.files.writeBytes(`accounts/${account.user.id}/photo`, new Uint8Array(3 * 1024));

    await openFromMenu('Account');

    expect(await screen.findByText('3 KB')).toBeOnTheScreen();
  });

  test('signing out warns of unsent work', async () => {
    const app = await renderApp();
    await app.setOnline(false);
    await openFromMenu('Clients');
    await press(t('clients.new'));
    fireEvent.changeText(await screen.findByLabelText(t('clientField.name')), 'Client');
    await press(t('clients.save'));
    await app.restart();
    await openFromMenu('Account');

    await press('Sign out');

    expect(await screen.findByText('1 change has not been sent')).toBeOnTheScreen();
  });
});

describe('on a tablet', () => {
  async function seedAssignedProjects({ api, company }: SeedContext, count: number): Promise<void> {
    const partner = await company.addPartner();
    for (let index = 1; index <= count; index += 1) {
      await seedProject(api, {
        project: { name: `Site ${index}`, partnerCompanyIds: [partner.user.companyId] },
      });
    }
  }

  test('members shows what each role may do', async () => {
    await renderWithRoutes({ isTablet: true });

    await openFromMenu('Members');

    expect(await screen.findByText(t('people.roleDescription.surveyor'))).toBeOnTheScreen();
  });

  test('members says that no invitation is open', async () => {
    await renderApp({ isTablet: true });

    await openFromMenu('Members');

    expect(await screen.findByText('No open invitations')).toBeOnTheScreen();
  });

  test('a surveyor, who cannot read invitations, is not told that there are none', async () => {
    await renderApp({
      isTablet: true,
      role: 'surveyor',
      seed: ({ company }) => company.addPartner(),
    });
    await openFromMenu('Partners');

    await press(/^Test Partner Company/);

    await screen.findByText('Assigned projects');
    expect(screen.queryByText('No open invitations')).toBeNull();
  });

  test('an offline admin who never fetched invitations is not told that there are none', async () => {
    const app = await renderApp({ isTablet: true });
    await app.setOnline(false);

    await openFromMenu('Members');

    await screen.findByText('Permissions');
    expect(screen.queryByText('No open invitations')).toBeNull();
  });

  test('inviting is disabled while offline', async () => {
    const app = await renderApp({ isTablet: true });
    await openFromMenu('Members');

    await app.setOnline(false);

    expect(await screen.findByRole('button', { name: 'Invite a member' })).toBeDisabled();
  });

  test("a partner's card names three projects and counts the rest", async () => {
    await renderApp({ isTablet: true, seed: (context) => seedAssignedProjects(context, 5) });

    await openFromMenu('Partners');

    expect(await screen.findByRole('button', { name: /^Test Partner Company/ })).toHaveTextContent(
      /Site 1.*Site 2.*Site 3\D*and 2 more/,
    );
  });
});
