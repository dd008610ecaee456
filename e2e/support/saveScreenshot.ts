import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { listSeriousViolations } from './accessibility';
import { REPOSITORY_DIRECTORY } from './servers';

const MAX_CAPTURE_COUNT = 5;
const SCANNED_PROJECT_NAME = 'en-US-390';

/** Hides the dev panel's handle and marks the status bar and the home indicator. */
const PHONE_CHROME_STYLE = `
  [data-testid='dev-panel-handle'] { display: none !important; }
  html:has(#root)::before, html:has(#root)::after { position: fixed; z-index: 10000; }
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

/** Captures until two images in a row are equal. A spinner never stops, so the count is limited. */
async function captureSettledPage(page: Page, filePath: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    await page.waitForFunction(loadVisibleImages);
    const image = await page.screenshot({
      path: filePath,
      style: PHONE_CHROME_STYLE,
      animations: 'disabled',
    });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

/** Writes `output/screenshots/<project>/<name>.png`. Unlike a scan, works with a paused clock. */
export async function saveUnscannedScreenshot(page: Page, name: string): Promise<void> {
  const projectName = test.info().project.name;
  const outputDirectory = path.join(REPOSITORY_DIRECTORY, 'output/screenshots', projectName);
  await captureSettledPage(page, path.join(outputDirectory, `${name}.png`));
}

/** Writes the screenshot, and in one project scans the page for accessibility. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await saveUnscannedScreenshot(page, name);
  if (test.info().project.name === SCANNED_PROJECT_NAME) {
    expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
  }
}
