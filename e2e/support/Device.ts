import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page, type Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL_STORAGE_KEY, FONT_SCALE_STORAGE_KEY } from '../../dev/preview/storageKeys';
import type { Credentials, FileContent } from '../../dev/server/ApiSession';
import { sizes } from '@/theme/theme';

function isPreviewFile(url: URL): boolean {
  return url.origin === new URL(getPreviewUrl()).origin;
}

function getPreviewUrl(): string {
  const url = process.env.E2E_PREVIEW_URL;
  if (!url) throw new Error('E2E_PREVIEW_URL is not set, so the global setup did not run');
  return url;
}

async function serveFromTestProcess(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

async function storePreviewSetting(page: Page, key: string, value: string): Promise<void> {
  await page
    .context()
    .addInitScript(
      (setting) =>
        window === window.top &&
        location.protocol === 'http:' &&
        localStorage.setItem(setting.key, setting.value),
      { key, value },
    );
}

/** One installation of the app: a browser profile with its own database and files. */
export class Device {
  /** Exceptions that the page did not catch. A test fails if any remain when it ends. */
  readonly uncaughtErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    private readonly t: TFunction,
  ) {
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
  }

  static async create(page: Page, t: TFunction, apiUrl: string): Promise<Device> {
    await storePreviewSetting(page, API_URL_STORAGE_KEY, apiUrl);
    return new Device(page, t);
  }

  /** Sets the system text size, from the next launch. */
  async setFontScale(fontScale: number): Promise<void> {
    await storePreviewSetting(this.page, FONT_SCALE_STORAGE_KEY, String(fontScale));
  }

  get isTablet(): boolean {
    return (this.page.viewportSize()?.width ?? 0) >= sizes.tabletBreakpoint;
  }

  /** Starts the app, or restarts it with its stored data. `path` is a deep link's path. */
  async launch(path = '/'): Promise<void> {
    await this.page.goto(new URL(path, getPreviewUrl()).toString());
  }

  /** Starts the app, signs in, and waits for the project list. */
  async signIn({ email, password }: Credentials): Promise<void> {
    await this.launch();
    await this.page.getByLabel(this.t('auth.field.email'), { exact: true }).fill(email);
    await this.page.getByLabel(this.t('auth.field.password'), { exact: true }).fill(password);
    await this.getButton(this.t('auth.signIn.submit')).click();
    await expect(
      this.page.getByRole('heading', { name: this.t('projects.title'), exact: true }),
    ).toBeVisible();
  }

  /** Finds the visible button whose label is exactly `name`, or matches it. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds visible text, and ignores the screens that stay mounted below the current one. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Opens a project from the project list. */
  async openProject(projectName: string, tabLabel?: string): Promise<void> {
    await this.page.getByRole('button', { name: projectName }).first().click();
    if (tabLabel) await this.openTab(tabLabel);
  }

  async openTab(label: string): Promise<void> {
    await this.page.getByRole('tab', { name: label, exact: true }).click();
  }

  /** Fills a date field through the preview's date picker. */
  async pickDate(fieldLabel: string, date: string): Promise<void> {
    await this.page.getByRole('button', { name: fieldLabel }).first().click();
    const dialog = this.page.getByRole('dialog', { name: fieldLabel });
    await dialog.locator('input[type=date]').fill(date);
    await dialog.getByRole('button', { name: this.t('action.done') }).click();
  }

  /** Airplane mode. The app's own files still load, as they do on a phone. */
  async goOffline(): Promise<void> {
    await this.page.context().route(isPreviewFile, serveFromTestProcess);
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
    await this.page.context().unroute(isPreviewFile);
  }

  /** Makes the device report `freeBytes` of free storage, until the next launch. */
  async setFreeBytes(freeBytes: number): Promise<void> {
    await this.page.evaluate((quota) => {
      navigator.storage.estimate = async () => ({ quota, usage: 0 });
    }, freeBytes);
  }

  /** Runs `openPicker` and chooses `files`, each a path or its content. */
  async pickFiles(
    openPicker: () => Promise<unknown>,
    files: string[] | FileContent[],
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(
      files.every((file) => typeof file === 'string')
        ? files
        : files.map(({ name, mime, bytes }) => ({
            name,
            mimeType: mime,
            buffer: Buffer.from(bytes),
          })),
    );
  }

  /** Runs `share` and returns the file that the app shares or opens. */
  async captureSharedFile(share: () => Promise<unknown>): Promise<{ name: string; bytes: Buffer }> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 60_000 }),
      share(),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
