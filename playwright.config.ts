import { defineConfig } from '@playwright/test';

import { baseConfig, VIEWPORTS } from './e2e/support/config';

export default defineConfig(baseConfig, {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  projects: [
    { name: 'phone', use: { viewport: VIEWPORTS.phone }, grepInvert: /@tablet/ },
    { name: 'tablet', use: { viewport: VIEWPORTS.tablet }, grep: /@tablet|@both/ },
  ],
});
