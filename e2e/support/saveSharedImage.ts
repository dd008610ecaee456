import type { Page } from '@playwright/test';

import { getScreenshotPath } from './saveScreenshot';

/** Presses the button named `buttonName` and writes the image it shares beside the screenshots. */
export async function saveSharedImage(page: Page, buttonName: string, name: string): Promise<void> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  await (await download).saveAs(getScreenshotPath(name));
}
