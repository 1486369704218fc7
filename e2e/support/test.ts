import path from 'node:path';

import { test as base, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getTranslator, parseLanguage } from '@/i18n/i18n';

import { type Environment, ROOT_DIRECTORY } from '../../dev/processes';
import type { Credentials } from '../../dev/server/ApiSession';
import { type DemoData, seedDemoData } from '../../dev/server/demo/seedDemoData';
import { type RealServer, startRealServer } from '../../test/realServer';
import { generateCredentials, type TestCompany } from '../../test/TestCompany';
import { listSeriousViolations } from './accessibility';
import { Device } from './Device';

/** Covers the app's transitions, which run in JavaScript where Playwright cannot finish them. */
const SETTLE_DURATION_MS = 500;

export interface TestOptions {
  /** The system text size of `device`, as a factor. */
  fontScale: number;
}

interface TestFixtures {
  /** Translates into the language of the project under test. */
  t: TFunction;
  /** A new company with an admin and no records. */
  company: TestCompany;
  /** A copy of the demo data, with generated logins. */
  demo: DemoData;
  /** The device that `page` belongs to. */
  device: Device;
  /** Signs in on another device. */
  openDevice(account: Credentials, viewport?: { width: number; height: number }): Promise<Device>;
  /** Writes screenshots/<project>/<name>.png, and scans the screen for accessibility violations. */
  capture(name: string, device?: Device): Promise<void>;
}

interface WorkerFixtures {
  serverEnvironment: Environment;
  server: RealServer;
}

export const test = base.extend<TestOptions & TestFixtures, WorkerFixtures>({
  fontScale: [1, { option: true }],

  serverEnvironment: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverEnvironment }, use) => {
      const server = await startRealServer({ environment: serverEnvironment });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  t: ({ locale }, use) => use(getTranslator(parseLanguage(locale?.slice(0, 2)))),

  company: async ({ server }, use) => use(await server.createCompany()),

  demo: async ({ server }, use) => use(await seedDemoData(server.provisioner, generateCredentials)),

  device: async ({ page, t, server, fontScale }, use, testInfo) => {
    const device = await Device.create(page, t, server.url);
    if (fontScale !== 1) await device.setFontScale(fontScale);
    await use(device);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server.log', { body: server.readOutput(), contentType: 'text/x-log' });
    }
    expect(device.uncaughtErrors).toEqual([]);
  },

  openDevice: async ({ browser, t, server }, use) => {
    const devices: Device[] = [];
    await use(async (account, viewport) => {
      const context = await browser.newContext(viewport && { viewport });
      const device = await Device.create(await context.newPage(), t, server.url);
      devices.push(device);
      await device.signIn(account);
      return device;
    });
    await Promise.all(devices.map(({ page }) => page.context().close()));
    expect(devices.flatMap(({ uncaughtErrors }) => uncaughtErrors)).toEqual([]);
  },

  capture: ({ device: mainDevice }, use, testInfo) =>
    use(async (name, { page } = mainDevice) => {
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name, `${name}.png`),
      });
      expect.soft(await listSeriousViolations(page), name).toEqual([]);
    }),
});

export { expect };
