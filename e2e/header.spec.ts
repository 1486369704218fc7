import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Bounds } from '@/domain/geometry';

import { seedProject } from '../test/seedProject';
import { generateCredentials } from '../test/TestCompany';
import { VIEWPORTS } from './support/config';
import type { Device } from './support/Device';
import { fillField, pressRow } from './support/people';
import { expect, test } from './support/test';

/** `pauseAt` refuses a time that has passed when its call arrives. */
const PAUSE_DELAY_MS = 10_000;
const CLOCK_STEP_MS = 100;
const RETRY_OPTIONS = { timeout: 15_000 };
const TWO_LINE_NAME = 'Shibaura Annex East Building';

async function getBounds(locator: Locator): Promise<Bounds> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { left: x, top: y, right: x + width, bottom: y + height };
}

/** Returns the bounds of the toasts that are shown now, sync notices first. */
async function listToastBounds(page: Page): Promise<Bounds[]> {
  return Promise.all((await page.getByTestId('toast-background').all()).map(getBounds));
}

/** Stops the page's timers, so that a toast does not expire while a slow machine examines it. */
async function pauseClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
}

/** Advances the paused clock in short steps until `assertion` passes. */
async function advanceClockUntil(page: Page, assertion: () => Promise<void>): Promise<void> {
  await expect(async () => {
    await page.clock.runFor(CLOCK_STEP_MS);
    await assertion();
  }).toPass(RETRY_OPTIONS);
}

/** Invites a member. The confirmation repeats the address, so it takes more than one line. */
async function showLongToast(device: Device, t: TFunction): Promise<void> {
  await device.getButton(t('people.members.invite')).click();
  await fillField(device, t('auth.field.email'), generateCredentials('invitee').email);
  const submitButton = device.getButton(t('people.invite.submit'));
  // The sheet must have finished opening before its animation is paused.
  await submitButton.click({ trial: true });
  await pauseClock(device.page);
  await submitButton.click();
  await advanceClockUntil(device.page, async () => {
    expect(await listToastBounds(device.page)).toHaveLength(1);
    expect(await submitButton.isVisible()).toBe(false);
  });
}

test.describe('toasts', { tag: '@both' }, () => {
  test.beforeEach(({ page }) => page.clock.install());

  test('a toast of one line covers the sync bar', async ({ device, company, page, t }) => {
    const { project } = await seedProject(company.admin.api);
    await device.signIn(company.admin);
    await device.openProject(project.name, 'Reports');
    await device.goOffline();
    await expect(device.getText(t('exchange.offlineNotice'))).toBeVisible();
    const syncNow = await getBounds(device.getButton('Sync now'));
    await pauseClock(page);

    await device.getButton(t('exchange.upload')).click();

    await advanceClockUntil(page, async () => {
      const [toast] = await listToastBounds(page);
      expect(toast?.top).toBeLessThan(syncNow.top);
      expect(toast?.bottom).toBeGreaterThan(syncNow.bottom);
      expect(toast?.right).toBeCloseTo(syncNow.right, 0);
    });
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
      await advanceClockUntil(page, async () => {
        const [toast] = await listToastBounds(page);
        expect(toast?.top).toBeGreaterThan(backButton.bottom);
      });
    });

    test('a toast makes room for a sync notice', async ({ device, page, t }) => {
      await showLongToast(device, t);

      await device.goOffline();
      await advanceClockUntil(page, async () => {
        expect(await device.getText(t('syncBar.offline')).isVisible()).toBe(true);
      });
      await device.getButton('Sync now').click();

      await advanceClockUntil(page, async () => {
        const [notice, toast] = await listToastBounds(page);
        expect(toast?.top).toBeGreaterThan(notice!.bottom);
      });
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
