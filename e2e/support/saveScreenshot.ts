import path from 'node:path';

import { expect, test, type CDPSession, type Page } from '@playwright/test';

import { listSeriousViolations } from './accessibility';
import { REPOSITORY_DIRECTORY } from './servers';

const MAX_CAPTURE_COUNT = 5;
const SCANNED_PROJECT_NAME = 'en-US-390';

/** Hides the dev panel's handle and the caret, and marks the status bar and the home indicator. */
const PHONE_CHROME_STYLE = `
  [data-testid='dev-panel-handle'] { display: none !important; }
  input, textarea { caret-color: transparent !important; }
  html::before, html::after { position: fixed; z-index: 10000; pointer-events: none; }
  html::before {
    content: '9:41'; top: 0; left: 36px; color: white;
    font: 15px/env(safe-area-inset-top) Inter_600SemiBold;
  }
  html::after {
    content: ''; bottom: calc(env(safe-area-inset-bottom) - 26px); left: calc(50% - 67px);
    width: 134px; height: 5px; border-radius: 3px; background: #ccc;
  }`;

/** Runs in the page. The style stays, because adding or removing it lays out the whole page again. */
function addStyleOnce(textContent: string): void {
  const id = 'screenshot-style';
  if (!document.getElementById(id)) {
    document.head.append(Object.assign(document.createElement('style'), { id, textContent }));
  }
}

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
async function captureFrame(session: CDPSession): Promise<string> {
  const { data } = await session.send('Page.captureScreenshot', { optimizeForSpeed: true });
  return data;
}

export function getScreenshotPath(name: string): string {
  const projectName = test.info().project.name;
  return path.join(REPOSITORY_DIRECTORY, 'output/screenshots', projectName, `${name}.png`);
}

/**
 * Repeats a screenshot during which the page changed. A spinner never stops, so the count is
 * limited. Unlike a scan, this works with a paused clock.
 */
export async function saveUnscannedScreenshot(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await page.evaluate(addStyleOnce, PHONE_CHROME_STYLE);
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    await page.waitForFunction(loadVisibleImages);
    const initialFrame = await captureFrame(session);
    await page.screenshot({ path: getScreenshotPath(name), animations: 'disabled' });
    if (initialFrame === (await captureFrame(session))) {
      return;
    }
  }
}

/** Writes the screenshot, and in one project scans the page for accessibility. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await saveUnscannedScreenshot(page, name);
  if (test.info().project.name === SCANNED_PROJECT_NAME) {
    expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
  }
}
