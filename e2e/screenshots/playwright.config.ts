import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';
import type { AppOptions } from '../support/fixtures';

const LOCALES = ['en-US', 'es-419', 'pt-BR'];
const PHONES = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
];

export default defineConfig<AppOptions>(baseConfig, {
  testMatch: '*.screenshots.ts',
  outputDir: '../../output/screenshot-failures',
  projects: LOCALES.flatMap((locale) =>
    PHONES.map((phone) => ({
      name: `${locale}-${phone.viewport.width}`,
      use: { ...phone, locale, deviceScaleFactor: 2 },
    })),
  ),
});
