import { expect, type Page } from '@playwright/test';

import { getServerUrl } from './servers';

/** Unlike `context.setOffline`, this leaves the app's own files reachable for a reload. */
export async function blockApi(page: Page): Promise<void> {
  await page.route(`${getServerUrl('E2E_API_URL')}/**`, (route) => route.abort());
}

export function countStorageKeys(page: Page, substring: string): Promise<number> {
  return page.evaluate(
    (text) => Object.keys(localStorage).filter((key) => key.includes(text)).length,
    substring,
  );
}

export async function waitForEmptyQueue(page: Page): Promise<void> {
  await expect.poll(() => countStorageKeys(page, 'platea:queue:')).toBe(0);
}
