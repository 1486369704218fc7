import type { Page } from '@playwright/test';

import type { Account } from '../dev/server/Provisioner';
import { seedDrawings } from '../dev/server/demo/drawings';
import type { RealServer } from '../test/realServer';
import { seedPartnerProject, seedProject } from '../test/seedProject';
import { generateCredentials } from '../test/TestCompany';
import type { Device } from './support/Device';
import { fillField, pressRow, readMailedCode } from './support/people';
import { expect, test } from './support/test';

const LIVE_UPDATE_TIMEOUT_MS = 2_000;

async function openFromMenu(device: Device, label: string): Promise<void> {
  await device.getButton('Account menu').click();
  await pressRow(device, label);
}

async function inviteSurveyor(server: RealServer, admin: Account, email: string): Promise<string> {
  await admin.api.http.post('/invites', {
    email,
    role: 'surveyor',
    companyId: admin.user.companyId,
  });
  return (await readMailedCode(server.readOutput, email)).code;
}

/** Counts the files in the preview's file store. */
function countStoredFiles(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('sekimap-files');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('files').objectStore('files').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}

test('acceptance 11: a partner sees only the assigned project and cannot reach the client editor', async ({
  company,
  device,
  page,
  openDevice,
}) => {
  const partner = await company.addPartner('Partner A');
  await seedProject(company.admin.api, { project: { name: 'Project X' } });
  await seedProject(company.admin.api, { project: { name: 'Project Y' } });
  const adminDevice = await openDevice(company.admin);
  await adminDevice.openProject('Project X');
  await adminDevice.page.getByRole('heading', { name: 'Project X' }).click();
  await adminDevice.getButton('Edit project').click();
  await adminDevice.page.getByRole('checkbox', { name: 'Partner A' }).click();
  await adminDevice.getButton('Save project').click();

  await device.signIn(partner);

  await expect(device.getText('Project X')).toBeVisible();
  await expect(device.getText('Project Y')).toBeHidden();
  await expect(device.getButton('New project')).toBeHidden();
  await device.getButton('Account menu').click();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveCount(2);
  await expect(device.getText('Account')).toBeVisible();

  for (const screenName of ['ClientEditor', 'ClientList', 'ProjectEditor', 'Members', 'Partners']) {
    await device.launch(`/${screenName}`);
    await expect(page.getByRole('heading').first()).toHaveText('Projects');
    await expect(device.getButton('Back')).toBeHidden();
  }
});

test('a colleague’s edit appears within two seconds', async ({ company, device }) => {
  const { project } = await seedProject(company.admin.api);
  await device.signIn(await company.addSurveyor());
  await expect(device.getText(project.name)).toBeVisible();

  // The second edit cannot be picked up by the pull that follows the socket's connection.
  for (const name of ['First edit', 'Second edit']) {
    await company.admin.api.updateRecord('project', project.id, { name });
    await expect(device.getText(name)).toBeVisible({ timeout: LIVE_UPDATE_TIMEOUT_MS });
  }
});

test('an unassigned partner’s device purges the project and its files', async ({
  company,
  device,
  page,
}) => {
  const { api } = company.admin;
  const { partner, project } = await seedPartnerProject(company);
  await seedDrawings(api, project.id, 1);
  await device.signIn(partner);
  await device.openProject(project.name, 'Map');
  await expect.poll(() => countStoredFiles(page)).toBeGreaterThan(0);

  await api.updateRecord('project', project.id, { partnerCompanyIds: [] });

  await expect(device.getText('No longer available')).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
  await device.goOffline();
  await device.launch();
  await expect(device.getText('No projects assigned yet')).toBeVisible();
});

test('a removed member is signed out at once', async ({ company, device, openDevice }) => {
  const surveyorDevice = await openDevice(await company.addSurveyor());
  await device.signIn(company.admin);
  await openFromMenu(device, 'Members');

  await pressRow(device, 'Test Surveyor');
  await device.getButton('Remove from company').click();
  await device.getButton('Remove').click();

  await expect(device.getText('Test Surveyor')).toHaveCount(0);
  await expect(surveyorDevice.getText('Please sign in again')).toBeVisible();
});

test('a new partner company’s invitee joins with a pasted code', async ({
  company,
  device,
  server,
}) => {
  const invitee = generateCredentials('invitee');
  await device.signIn(company.admin);
  await openFromMenu(device, 'Partners');
  await device.getButton('Add a partner company').click();
  await fillField(device, 'Company name', 'Partner B');
  await device.getButton('Add').click();
  await device.getButton('Invite a person').click();
  await fillField(device, 'E-mail', invitee.email);
  await device.getButton('Send invitation').click();
  const { code } = await readMailedCode(server.readOutput, invitee.email);
  await device.launch();
  await openFromMenu(device, 'Account');
  await device.getButton('Sign out').click();
  await device.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await device.getButton(/Use an invitation/).click();
  await fillField(device, 'Code', code.toLowerCase());
  await device.getButton('Continue').click();
  await expect(device.getText('Partner B · Partner')).toBeVisible();
  await fillField(device, 'Name', 'Test Invitee');
  await fillField(device, 'Password', invitee.password);
  await device.getButton('Create account').click();

  await expect(device.getText('No projects assigned yet')).toBeVisible();
});

test('an invitation link opened while signed in switches the account', async ({
  company,
  device,
  server,
}) => {
  const invitee = generateCredentials('invitee');
  const code = await inviteSurveyor(server, company.admin, invitee.email);
  await device.signIn(company.admin);

  await device.launch(`/invitation?code=${code}`);
  await expect(device.getText('Signed in as Test Admin')).toBeVisible();
  await fillField(device, 'Name', 'Test Invitee');
  await fillField(device, 'Password', invitee.password);
  await device.getButton('Create account').click();

  await expect(device.getText('Your account is ready.')).toBeVisible();
  await openFromMenu(device, 'Account');
  await expect(device.getText(invitee.email)).toBeVisible();
});

test('a forgotten password is reset with the e-mailed link', async ({
  company,
  device,
  server,
}) => {
  const { email } = company.admin;
  await device.launch();
  await device.getButton('Forgot your password?').click();
  await fillField(device, 'E-mail', email);
  await device.getButton('Send code').click();
  const { code } = await readMailedCode(server.readOutput, email);

  await device.launch(`/password-reset?code=${code}`);
  await fillField(device, 'New password', generateCredentials('admin').password);
  await device.getButton('Set password and sign in').click();

  await expect(device.getText('No projects yet – create one')).toBeVisible();
});

test('changing the password signs out only the other devices', async ({
  company,
  device,
  openDevice,
}) => {
  const otherDevice = await openDevice(company.admin);
  await device.signIn(company.admin);
  await openFromMenu(device, 'Account');

  await pressRow(device, 'Change password');
  await fillField(device, 'Current password', company.admin.password);
  await fillField(device, 'New password', generateCredentials('admin').password);
  await device.getButton('Save').click();

  await expect(otherDevice.getText('Please sign in again')).toBeVisible();
  await pressRow(device, 'Name and qualification');
  await fillField(device, 'Qualification number', 'Q-1');
  await device.getButton('Save').click();
  await expect(device.getText('Q-1')).toBeVisible();
});
