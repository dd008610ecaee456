import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { saveSharedImage } from '../support/saveSharedImage';

const SCROLL_DISTANCE = 1000;

test('radar', async ({ page, signInAsDemoUser, messages: { radar, catalog } }) => {
  await signInAsDemoUser('member');
  await page.goto('/lists/radar');
  await expect(page.getByText(radar.popular.heading)).toBeVisible();
  await saveScreenshot(page, 'radar');

  await page.getByRole('img', { name: radar.chart }).hover();
  await page.mouse.wheel(0, SCROLL_DISTANCE);
  await saveScreenshot(page, 'radar-suggestions');

  await page.getByRole('button', { name: `${catalog.genres.drama}:` }).click();
  await expect(page.getByRole('heading', { name: catalog.genres.drama })).toBeVisible();
  await saveScreenshot(page, 'radar-genre');
});

test('radar image', async ({ page, signInAsDemoUser, messages: { common, imageSharing } }) => {
  await signInAsDemoUser('member');
  await page.goto('/lists/radar');
  await page.getByRole('button', { name: common.share }).click();
  await expect(page.getByText(imageSharing.heading)).toBeInViewport();
  await saveScreenshot(page, 'radar-share');

  await saveSharedImage(page, imageSharing.share, 'radar-shared-file');
});

test('radar below the minimum', async ({ page, signInAsDemoUser, messages: { radar, common } }) => {
  await signInAsDemoUser('newcomer');
  await page.goto('/lists/radar');
  await expect(page.getByRole('heading', { name: radar.rateMore.one })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: common.loading })).toBeHidden();
  await saveScreenshot(page, 'radar-rate-more');
});

test('radar for a visitor', async ({ page, messages: { radar } }) => {
  await page.goto('/lists/radar');
  await expect(page.getByText(radar.visitorTitle)).toBeVisible();
  await saveScreenshot(page, 'radar-visitor');
});
