import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Bounds } from '@/domain/geometry';

import { seedProject } from '../test/seedProject';
import { generateCredentials } from '../test/TestCompany';
import { VIEWPORTS } from './support/config';
import type { Device } from './support/Device';
import { fillField, pressRow } from './support/people';
import { expect, test } from './support/test';

const WHILE_SHOWN = { timeout: 3_000 };
const TWO_LINE_NAME = 'Shibaura Annex East Building';

async function getBounds(locator: Locator): Promise<Bounds> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { left: x, top: y, right: x + width, bottom: y + height };
}

function getToasts(page: Page): Locator {
  return page.getByTestId('toast-background');
}

/** Invites a member. The confirmation repeats the address, so it takes more than one line. */
async function showLongToast(device: Device, t: TFunction): Promise<void> {
  await device.getButton(t('people.members.invite')).click();
  await fillField(device, t('auth.field.email'), generateCredentials('invitee').email);
  await device.getButton(t('people.invite.submit')).click();
  await expect(getToasts(device.page)).toHaveCount(1);
}

test.describe('toasts', { tag: '@both' }, () => {
  test('a toast of one line covers the sync bar', async ({ device, company, page, t }) => {
    const { project } = await seedProject(company.admin.api);
    await device.signIn(company.admin);
    await device.openProject(project.name, 'Reports');
    await device.goOffline();
    const syncNow = await getBounds(device.getButton('Sync now'));

    await device.getButton(t('exchange.upload')).click();

    await expect(async () => {
      const toast = await getBounds(getToasts(page));
      expect(toast.top).toBeLessThan(syncNow.top);
      expect(toast.bottom).toBeGreaterThan(syncNow.bottom);
      expect(toast.right).toBeCloseTo(syncNow.right, 0);
    }).toPass(WHILE_SHOWN);
  });

  test.describe('of two lines', () => {
    test.beforeEach(async ({ device, company }) => {
      await device.signIn(company.admin);
      await device.getButton('Account menu').click();
      await pressRow(device, 'Members');
    });

    test('a toast is below the header', async ({ device, page, t }) => {
      await showLongToast(device, t);

      const backButton = await getBounds(device.getButton('Back'));
      await expect
        .poll(async () => (await getBounds(getToasts(page))).top, WHILE_SHOWN)
        .toBeGreaterThan(backButton.bottom);
    });

    test('a toast makes room for a sync notice', async ({ device, page, t }) => {
      await showLongToast(device, t);

      await device.goOffline();
      await device.getButton('Sync now').click();

      await expect(async () => {
        const notice = await getBounds(getToasts(page).first());
        const toast = await getBounds(getToasts(page).last());
        expect(toast.top).toBeGreaterThan(notice.bottom);
      }).toPass(WHILE_SHOWN);
    });
  });
});

test.describe('large text on a small phone', () => {
  test.use({ viewport: VIEWPORTS.smallPhone, fontScale: 1.3 });

  test("a project's title continues on a second line", async ({ device, company, page }) => {
    await seedProject(company.admin.api, { project: { name: TWO_LINE_NAME } });
    await device.signIn(company.admin);

    await device.openProject(TWO_LINE_NAME);

    const title = page.getByRole('heading', { name: TWO_LINE_NAME });
    const isClipped = await title.evaluate(
      (element) =>
        element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight,
    );
    expect(isClipped).toBe(false);
  });

  test("the code field's placeholder fits", async ({ device, page, t }) => {
    await device.launch('/invitation');
    const field = page.getByLabel(t('auth.field.code'), { exact: true });

    await field.fill((await field.getAttribute('placeholder'))!);

    expect(await field.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
  });
});
