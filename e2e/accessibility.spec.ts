import { listSeriousViolations } from './support/accessibility';
import { getPartRow } from './support/survey';
import { expect, test } from './support/test';

const TAB_LABELS = ['Plan', 'Drawings', 'Survey', 'Map', 'Reports', 'Government'];
const MENU_LABELS = ['Clients', 'Partners', 'Members', 'Account'];

test.describe('no serious accessibility violation', { tag: '@both' }, () => {
  test('signing in', async ({ device, page }) => {
    await device.launch();
    await expect(device.getButton('Sign in')).toBeVisible();

    expect(await listSeriousViolations(page)).toEqual([]);
  });

  test('the project list and the account menu', async ({ device, demo, page }) => {
    await device.signIn(demo.admin);
    await expect(device.getText(demo.project.name)).toBeVisible();
    expect.soft(await listSeriousViolations(page), 'Projects').toEqual([]);

    for (const label of MENU_LABELS) {
      await device.getButton('Account menu').click();
      await page.getByRole('dialog').getByText(label, { exact: true }).click();
      await expect(page.getByRole('heading', { name: label, exact: true })).toBeVisible();
      expect.soft(await listSeriousViolations(page), label).toEqual([]);
      await device.getButton('Back').click();
    }
  });

  test('the tabs of a project', async ({ device, demo, page }) => {
    await device.signIn(demo.admin);
    await device.openProject(demo.project.name);

    for (const label of TAB_LABELS) {
      await device.openTab(label);
      await expect(page.getByRole('tab', { name: label, selected: true })).toBeVisible();
      expect.soft(await listSeriousViolations(page), label).toEqual([]);
    }
  });

  test('a part', async ({ device, demo, page, t }) => {
    await device.signIn(demo.admin);
    await device.openProject(demo.project.name, 'Survey');
    await getPartRow(device, t, 1).click();
    await expect(device.getButton('Save and next')).toBeVisible();

    expect(await listSeriousViolations(page)).toEqual([]);
  });
});
