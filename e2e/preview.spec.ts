import { PDFDocument } from 'pdf-lib';

import { seedDrawings } from '../dev/server/demo/drawings';
import { seedProject } from '../test/seedProject';
import { expect, test } from './support/test';

test('an offline edit survives a reload straight after saving', async ({
  company,
  device,
  page,
  t,
}) => {
  async function openClients(): Promise<void> {
    await device.getButton(t('projects.menu.title')).click();
    await device.getText(t('projects.menu.clients')).click();
  }
  await device.signIn(company.admin);
  await device.goOffline();
  await openClients();
  await device.getButton(t('clients.new')).click();
  await page.getByRole('textbox', { name: t('clientField.name'), exact: true }).fill('青葉不動産');
  await device.getButton(t('clients.save')).click();
  await expect(device.getText('青葉不動産')).toBeVisible();

  await device.launch();

  await openClients();
  await expect(device.getText('青葉不動産')).toBeVisible();
});

test('the date picker sets a field', async ({ company, device, t }) => {
  await device.signIn(company.admin);
  await device.getButton(t('projects.new')).first().click();

  await device.pickDate(t('projectField.constructionStart'), '1977-04-01');

  await expect(device.getText('1 Apr 1977')).toBeVisible();
});

test('printing writes a one-page PDF', async ({ company, device, t }) => {
  const { project } = await seedProject(company.admin.api);
  await seedDrawings(company.admin.api, project.id);
  await device.signIn(company.admin);
  await device.openProject(project.name, t('projectTab.Map'));

  const { bytes } = await device.captureSharedFile(() =>
    device.getButton(t('map.tab.sharePdf')).click(),
  );

  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(1);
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
