import { seedProject } from '../../test/seedProject';
import { expect, test } from '../support/test';

const LONG_NAME = '港区芝浦第二合同庁舎 東棟解体に伴う石綿事前調査';

test('long project name', async ({ device, company, capture, page, t }) => {
  await seedProject(company.admin.api, { project: { name: LONG_NAME }, parts: [{}] });
  await device.signIn(company.admin);
  await device.openProject(LONG_NAME, t('projectTab.Reports'));
  await capture('long-name');

  await device.goOffline();
  await device.getButton(t('exchange.upload')).click();
  await expect(device.getText(t('exchange.error.uploadOffline'))).toBeVisible();
  await capture('long-name-toast');

  await page.getByRole('heading', { name: LONG_NAME }).click();
  await capture('long-name-details');
});

test('invitation code', async ({ device, capture, t }) => {
  await device.launch('/invitation');
  await expect(device.getButton(t('auth.invitation.continue'))).toBeVisible();
  await capture('auth-invitation');
});
