import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/processes';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

// Workers load the config again and inherit the id. Concurrent runs get different directories.
process.env.E2E_RUN_ID ??= String(process.pid);

export const VIEWPORTS = {
  smallPhone: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
  portraitTablet: { width: 768, height: 1024 },
};

export const baseConfig: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'servePreview.ts'),
  outputDir: path.join(ROOT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: Number(process.env.E2E_WORKER_COUNT ?? 1),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    permissions: ['camera'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--disable-gpu', '--disable-quic'],
    },
  },
};
