import { LOW_STORAGE_BYTES } from '@/domain/limits';

import { seedProject } from '../../test/seedProject';
import { generateCredentials } from '../../test/TestCompany';
import { openPart } from '../support/media';
import { fillField, pressRow, readMailedCode } from '../support/people';
import { fulfillJson } from '../support/routes';
import { getSyncBar, savePartSurvey } from '../support/sync';
import { expect, test } from '../support/test';

const LONG_NAME = '株式会社サンプル総合解体環境エンジニアリング 東日本支社 Sample Demolition Works';

test('signed out', async ({ device, company, capture, page, server, t, locale }) => {
  await device.launch();
  await expect(device.getButton(t('auth.signIn.submit'))).toBeVisible();
  await capture('auth-sign-in');
  await fillField(device, t('auth.field.email'), company.admin.email);
  await fillField(device, t('auth.field.password'), generateCredentials('admin').password);
  await device.getButton(t('auth.signIn.submit')).click();
  await expect(device.getText(t('auth.error.invalidCredentials'))).toBeVisible();
  await capture('auth-sign-in-refused');
  await device.goOffline();
  await device.getButton(t('auth.signIn.submit')).click();
  await expect(device.getText(t('auth.error.unreachable'))).toBeVisible();
  await capture('auth-sign-in-offline');
  await device.goOnline();
  await page.route('**/auth/login', (route) =>
    fulfillJson(route, 429, { error: { code: 'rate_limited', message: '' } }),
  );
  await device.getButton(t('auth.signIn.submit')).click();
  await expect(device.getText(t('auth.error.rateLimited'))).toBeVisible();
  await capture('auth-sign-in-rate-limited');

  await device.getButton(t('auth.signIn.forgotPassword')).click();
  await capture('auth-forgot-password');
  await device.getButton(t('auth.forgotPassword.submit')).click();
  await expect(device.getText(t('auth.passwordReset.sentTitle'))).toBeVisible();
  await capture('auth-password-reset');

  await device.launch(`/invitation?code=${'0'.repeat(20)}`);
  await expect(device.getText(t('auth.error.invalidCode'))).toBeVisible();
  await capture('auth-invitation-refused');

  const { email } = generateCredentials('invitee');
  const language = locale?.slice(0, 2);
  await company.admin.api.http.post('/invites', {
    email,
    role: 'surveyor',
    companyId: company.id,
    language,
  });
  const { link, code } = await readMailedCode(server.readOutput, email);
  await fillField(device, t('auth.field.code'), code);
  await device.getButton(t('auth.invitation.continue')).click();
  await expect(device.getButton(t('auth.invitation.submit'))).toBeVisible();
  await capture('auth-invitation-account');

  await page.goto(link);
  await capture('auth-landing-page');
});

test('members and partners', async ({ device, demo, capture, t }) => {
  const { api, user } = demo.admin;
  const { email } = generateCredentials('invitee');
  await api.http.post('/invites', { email, role: 'surveyor', companyId: user.companyId });
  await api.http.post('/partners', { name: LONG_NAME });
  await device.signIn(demo.admin);
  await device.getButton(t('projects.menu.title')).click();
  await pressRow(device, t('projects.menu.members'));
  await expect(device.getText(email)).toBeVisible();
  await capture('members');

  await pressRow(device, demo.surveyor.user.displayName);
  await capture('members-user');
  await device.page.getByRole('radio', { name: t('role.admin') }).click();
  await capture('members-change-role');
  await device.getButton(t('action.cancel')).click();
  await device.getButton(t('people.users.removeFromCompany')).click();
  await capture('members-remove');
  await device.getButton(t('action.cancel')).click();
  await device.getButton(t('action.close')).click();
  await pressRow(device, email);
  await capture('members-invitation');
  await device.getButton(t('action.close')).click();
  await device.getButton(t('people.members.invite')).click();
  await capture('members-invite');
  await device.getButton(t('action.close')).click();
  await device.goOffline();
  await capture('members-offline');
  await device.goOnline();

  await device.getButton(t('action.back')).click();
  await device.getButton(t('projects.menu.title')).click();
  await pressRow(device, t('projects.menu.partners'));
  await capture('partners');
  await device.getButton(t('people.partners.add')).click();
  await capture('partners-add');
  await device.getButton(t('action.close')).click();
  await pressRow(device, LONG_NAME);
  await capture('partners-new-company');
  await device.getButton(t('action.back')).click();
  await device
    .getButton(new RegExp(t('people.partners.userCount', { count: 1 })))
    .first()
    .click();
  await capture('partners-company');
});

test('account and ended session', async ({ device, company, capture, server, t }) => {
  const surveyor = await company.addSurveyor(LONG_NAME);
  await device.signIn(surveyor);
  await device.getButton(t('projects.menu.title')).click();
  await pressRow(device, t('projects.menu.partners'));
  await capture('partners-empty-surveyor');
  await device.getButton(t('action.back')).click();
  await device.getButton(t('projects.menu.title')).click();
  await pressRow(device, t('projects.menu.account'));
  await capture('account');
  await device.goOffline();
  await capture('account-offline');
  await device.goOnline();

  await pressRow(device, t('people.account.profile'));
  await capture('account-profile');
  await device.getButton(t('action.close')).click();
  await pressRow(device, t('people.account.password'));
  await device.getButton(t('action.save')).click();
  await capture('account-password-errors');
  await device.getButton(t('action.close')).click();
  await device.getButton(t('people.account.signOut')).click();
  await capture('account-sign-out');

  await surveyor.api.http.post('/auth/password-reset', { email: surveyor.email });
  const { code } = await readMailedCode(server.readOutput, surveyor.email);
  await device.launch(`/password-reset?code=${code}`);
  await expect(device.getButton(t('auth.passwordReset.submit'))).toBeVisible();
  await capture('auth-link-while-signed-in');

  await company.admin.api.http.delete(`/users/${surveyor.user.id}`);
  await expect(device.getText(t('auth.signIn.expiredTitle'))).toBeVisible();
  await capture('auth-session-ended');
});

test('undelivered invitation', async ({ device, company, capture, page, t }) => {
  const { email } = generateCredentials('invitee');
  const { http } = company.admin.api;
  await http.post('/invites', { email, role: 'surveyor', companyId: company.id });
  const [invitation] = (await http.get<{ invitations: object[] }>('/invites')).data.invitations;
  await page.route('**/invites', (route) =>
    fulfillJson(route, 200, { invitations: [{ ...invitation, status: 'failed' }] }),
  );
  await device.signIn(company.admin);
  await device.getButton(t('projects.menu.title')).click();
  await pressRow(device, t('projects.menu.members'));
  await expect(device.getText(email)).toBeVisible();
  await capture('members-undelivered');
  await pressRow(device, email);
  await capture('members-undelivered-actions');
});

test('account with low storage and unsent work', async ({ device, company, capture, t }) => {
  const { project } = await seedProject(company.admin.api, { parts: [{}] });
  await device.signIn(company.admin);
  await device.openProject(project.name, t('projectTab.Survey'));
  await openPart(device, t, 1);
  await device.goOffline();
  await savePartSurvey(device, t, { judgement: 'absent', sampleId: 'S-001' });
  await expect(getSyncBar(device, t, 1)).toBeVisible();

  await device.launch();
  await device.setFreeBytes(LOW_STORAGE_BYTES / 2);
  await device.getButton(t('projects.menu.title')).click();
  await pressRow(device, t('projects.menu.account'));
  await device.getButton(t('people.account.signOut')).scrollIntoViewIfNeeded();
  await capture('account-low-storage');
  await device.getButton(t('people.account.signOut')).click();
  await expect(device.getButton(t('people.account.signOutAnyway'))).toBeVisible();
  await capture('account-sign-out-unsent');
});
