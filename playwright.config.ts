import { defineConfig } from '@playwright/test';

import { baseConfig, createLaunchOptions } from './e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'output/e2e',
  // On two cores, a third worker uses the time that tests spend waiting for the app's timers.
  workers: 3,
  // A page closes before V8's optimizing compilers save as much CPU as they use.
  use: { launchOptions: createLaunchOptions(['--js-flags=--max-opt=1']) },
});
