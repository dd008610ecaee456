import type { Locator } from '@playwright/test';

export function scrollToCenter(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
