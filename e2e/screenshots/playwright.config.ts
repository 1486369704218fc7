import { defineConfig } from '@playwright/test';

import { baseConfig, VIEWPORTS } from '../support/config';
import type { TestOptions } from '../support/test';

const LARGE_FONT_SCALE = 1.3;

const SMALL_PHONE = { viewport: VIEWPORTS.smallPhone, deviceScaleFactor: 2 };
const TABLET = { viewport: VIEWPORTS.tablet, deviceScaleFactor: 1 };
const LAYOUTS = {
  'phone-360': SMALL_PHONE,
  'phone-360-large-text': { ...SMALL_PHONE, fontScale: LARGE_FONT_SCALE },
  'phone-390': { viewport: VIEWPORTS.phone, deviceScaleFactor: 2 },
  tablet: TABLET,
  'tablet-large-text': { ...TABLET, fontScale: LARGE_FONT_SCALE },
  'tablet-portrait': { ...TABLET, viewport: VIEWPORTS.portraitTablet },
};
const LOCALES = { en: 'en-GB', ja: 'ja-JP' };

export default defineConfig<TestOptions>(baseConfig, {
  testMatch: '*.screenshots.ts',
  projects: Object.entries(LAYOUTS).flatMap(([layoutName, layout]) =>
    Object.entries(LOCALES).map(([language, locale]) => ({
      name: `${layoutName}-${language}`,
      use: { ...layout, locale },
    })),
  ),
});
