import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig, type LaunchOptions } from '@playwright/test';

/** The headless shell opens a page with much less CPU than the full browser. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Undefined makes Playwright use the browser from `npx playwright install`. */
function findChromiumPath(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
}

export function createLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  // Software compositing needs less CPU than an emulated GPU.
  return { executablePath: findChromiumPath(), args: ['--disable-gpu', ...extraArguments] };
}

export const baseConfig = defineConfig({
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // West of UTC, where a calendar date parsed as UTC shows the previous day.
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: createLaunchOptions(),
  },
});
