import { seedProject } from '../test/seedProject';
import { expect, test } from './support/test';

test('a restart without a connection shows the stored projects', async ({ company, device }) => {
  const { project } = await seedProject(company.admin.api);
  await device.signIn(company.admin);
  await expect(device.getText(project.name)).toBeVisible();
  await device.goOffline();

  await device.launch();

  await expect(device.getText(project.name)).toBeVisible();
});

test('a second tab waits until the first one closes', async ({ context, device, page, t }) => {
  await device.launch();
  await expect(device.getButton(t('auth.signIn.submit'))).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await expect(secondTab.getByText('Sekimap is open in another tab')).toBeVisible();

  await page.close();

  await expect(secondTab.getByRole('button', { name: t('auth.signIn.submit') })).toBeVisible();
});
