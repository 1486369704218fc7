import { defineConfig } from '@playwright/test';

import { baseConfig, VIEWPORTS } from '../support/config';

const LAYOUTS = {
  'phone-360': VIEWPORTS.smallPhone,
  'phone-390': VIEWPORTS.phone,
  tablet: VIEWPORTS.tablet,
};
const LOCALES = { en: 'en-GB', ja: 'ja-JP' };

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  projects: Object.entries(LAYOUTS).flatMap(([layoutName, viewport]) =>
    Object.entries(LOCALES).map(([language, locale]) => ({
      name: `${layoutName}-${language}`,
      use: { viewport, locale, deviceScaleFactor: layoutName === 'tablet' ? 1 : 2 },
    })),
  ),
});
