import type { Page } from '@playwright/test';

import { pressButton } from './support/editor';
import { expect, test } from './support/fixtures';
import { findTitle } from './support/titles';
import { readBody, type TestUser } from './support/users';
import {
  createCorruptClip,
  createFilmClip,
  createTinyClip,
  interruptUpload,
  pickClip,
} from './support/videos';

const PROCESSING_TIMEOUT_MS = 60_000;

function getPlayer(page: Page) {
  return page.locator('video[src$="/video.mp4"]');
}

async function waitForPlayback(page: Page): Promise<void> {
  await getPlayer(page).waitFor({ timeout: PROCESSING_TIMEOUT_MS });
  await expect
    .poll(() => getPlayer(page).evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
}

async function listOwnVideos({ api, id }: TestUser) {
  return (await readBody(api.GET('/videos', { params: { query: { userId: id } } }))).items;
}

async function uploadCorruptClip(page: Page): Promise<void> {
  await page.goto('/videos/new');
  await pickClip(page, await createCorruptClip());
  await pressButton(page, 'Upload video');
  await expect(page.getByText('Processing failed')).toBeVisible();
}

test('rejects a 4-minute video with its length', async ({ page, user }) => {
  await page.goto('/videos/new');

  await pickClip(page, await createTinyClip(240));

  await expect(page.getByText('This video is 4:00 long. The limit is 3 minutes')).toBeVisible();
  expect(await listOwnVideos(user)).toEqual([]);
});

test('uploads a clip through an interruption and plays it', async ({ page, user }) => {
  const restoreConnection = await interruptUpload(page, 2);
  await page.goto('/videos/new');
  await pickClip(page, await createFilmClip());
  await page.getByRole('textbox', { name: 'Caption' }).fill('Bom dia, pássaro 🐦');
  await pressButton(page, 'Upload video');
  await expect(page.getByText('Waiting for a connection')).toBeVisible();

  await restoreConnection();

  await waitForPlayback(page);
  expect(await listOwnVideos(user)).toMatchObject([
    { status: 'ready', caption: 'Bom dia, pássaro 🐦' },
  ]);
});

test('posts a corrupt file again on Retry', async ({ page, user }) => {
  await uploadCorruptClip(page);
  const lastChunk = page.waitForRequest(
    (request) => request.postData()?.includes('not a video') ?? false,
  );

  await pressButton(page, 'Retry');

  const response = await (await lastChunk).response();
  const [video] = await listOwnVideos(user);
  expect(await response?.json()).toMatchObject({ id: video?.id, status: 'processing' });
});

test('publishes another file in place of a corrupt one', async ({ page, user }) => {
  await uploadCorruptClip(page);

  await pickClip(page, await createTinyClip(5), 'Choose another video');

  await waitForPlayback(page);
  expect(await listOwnVideos(user)).toMatchObject([{ status: 'ready' }]);
});

test('pauses a video when another screen covers it', async ({ page }) => {
  await page.goto(`/titles/${(await findTitle('My Neighbor Totoro')).id}`);
  await page
    .getByRole('button', { name: /^Video by/ })
    .first()
    .click();
  await waitForPlayback(page);

  await page.getByText('Spirited Away', { exact: true }).last().click();

  await expect(getPlayer(page)).toHaveJSProperty('paused', true);
  await expect(getPlayer(page)).toHaveJSProperty('ended', false);
});
