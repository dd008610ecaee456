import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { listSeriousViolations } from './accessibility';
import { REPOSITORY_DIRECTORY } from './servers';

const MAX_CAPTURE_COUNT = 5;
const SCANNED_PROJECT_NAME = 'en-US-390';

/** Hides the dev panel's handle and marks the status bar and the home indicator. */
const PHONE_CHROME_STYLE = `
  [data-testid='dev-panel-handle'] { display: none !important; }
  html:has(#root)::before, html:has(#root)::after { position: fixed; z-index: 10000; pointer-events: none; }
  html:has(#root)::before {
    content: '9:41'; top: 0; left: 36px; color: white;
    font: 15px/env(safe-area-inset-top) Inter_600SemiBold;
  }
  html:has(#root)::after {
    content: ''; bottom: calc(env(safe-area-inset-bottom) - 26px); left: calc(50% - 67px);
    width: 134px; height: 5px; border-radius: 3px; background: #ccc;
  }`;

/** Runs in the page. Returns true once every image within the viewport has loaded. */
function loadVisibleImages(): boolean {
  const visibleImages = [...document.images].filter((image) => {
    const { top, left, width } = image.getBoundingClientRect();
    return width > 0 && top < innerHeight && left < innerWidth;
  });
  for (const image of visibleImages) {
    // A lazy image that its scroll view clips would never start loading.
    image.loading = 'eager';
  }
  return visibleImages.every((image) => image.complete);
}

/** Returns the current frame at one pixel per point, for a fraction of a screenshot's cost. */
function captureFrame(page: Page): Promise<Buffer> {
  return page.screenshot({ type: 'jpeg', scale: 'css', animations: 'disabled' });
}

export function getScreenshotPath(name: string): string {
  const projectName = test.info().project.name;
  return path.join(REPOSITORY_DIRECTORY, 'output/screenshots', projectName, `${name}.png`);
}

/** Repeats a screenshot during which the page changed. A spinner never stops, so the count is limited. */
async function captureSettledPage(
  page: Page,
  name: string,
  waitUntilReady: (page: Page) => Promise<void>,
): Promise<void> {
  await waitUntilReady(page);
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const initialFrame = await captureFrame(page);
    // A list renders its content only once a frame has measured it.
    await waitUntilReady(page);
    await page.screenshot({
      path: getScreenshotPath(name),
      style: PHONE_CHROME_STYLE,
      animations: 'disabled',
    });
    if (initialFrame.equals(await captureFrame(page))) {
      return;
    }
  }
}

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(loadVisibleImages);
}

async function waitForContent(page: Page): Promise<void> {
  const skeletons = page.getByRole('progressbar').and(page.locator(':not([aria-valuenow])'));
  await expect(skeletons, `skeletons at ${page.url()}`).toHaveCount(0);
  await waitForImages(page);
}

async function scanPage(page: Page, name: string): Promise<void> {
  if (test.info().project.name === SCANNED_PROJECT_NAME) {
    expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
  }
}

/** Unlike a scan, this works with a paused clock. */
export async function saveUnscannedScreenshot(page: Page, name: string): Promise<void> {
  await captureSettledPage(page, name, waitForImages);
}

/** Writes the screenshot, and in one project scans the page for accessibility. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await saveUnscannedScreenshot(page, name);
  await scanPage(page, name);
}

/** Like `saveScreenshot`, once the page has no skeleton. */
export async function saveLoadedScreenshot(page: Page, name: string): Promise<void> {
  await captureSettledPage(page, name, waitForContent);
  await scanPage(page, name);
}
