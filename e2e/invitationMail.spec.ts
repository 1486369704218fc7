import { startRealServer } from '../test/realServer';
import { seedProject } from '../test/seedProject';
import { generateCredentials } from '../test/TestCompany';
import { MailServices } from './support/mailServices';
import { fillField, pressRow, readMailedCode } from './support/people';
import { expect, test as base } from './support/test';

const test = base.extend<object, { mailServices: MailServices }>({
  mailServices: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const services = new MailServices();
      await use(services);
      await services.stop();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ mailServices }, use) => {
      const server = await startRealServer({
        workerCount: 2,
        environment: await mailServices.start(),
      });
      await mailServices.startWorker(server.environment);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

test('an invitation goes through the worker and SMTP to a signed-in user', async ({
  company,
  device,
  page,
  openDevice,
  mailServices,
}) => {
  const { project } = await seedProject(company.admin.api);
  const invitee = generateCredentials('invitee');
  const adminDevice = await openDevice(company.admin);
  await adminDevice.getButton('Account menu').click();
  await pressRow(adminDevice, 'Members');
  await adminDevice.getButton('Invite a member').click();
  await fillField(adminDevice, 'E-mail', invitee.email);
  await adminDevice.getButton('Send invitation').click();
  const { link } = await readMailedCode(mailServices.readOutput, invitee.email);
  await expect(adminDevice.getText(/^Surveyor · Sent, valid until/)).toBeVisible();

  await page.goto(link);
  const appLink = await page.getByRole('link', { name: 'Open Sekimap' }).getAttribute('href');
  await device.launch(appLink?.replace('sekimap://', '/'));
  await fillField(device, 'Name', 'Test Invitee');
  await fillField(device, 'Password', invitee.password);
  await device.getButton('Create account').click();

  await expect(device.getText(project.name)).toBeVisible();
  await expect(adminDevice.getText('Test Invitee')).toBeVisible();
  await expect(adminDevice.getText('Invitations')).toBeHidden();
});
