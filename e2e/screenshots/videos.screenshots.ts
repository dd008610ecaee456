import { pressButton } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { saveLoadedScreenshot, saveScreenshot } from '../support/saveScreenshot';
import { scrollToCenter } from '../support/scrollToCenter';
import { findTitle } from '../support/titles';
import {
  createCorruptClip,
  createFilmClip,
  createTinyClip,
  interruptUpload,
  pickClip,
} from '../support/videos';

const PAUSED_FRAME_SECONDS = 17;

test('video view', async ({ page, messages }) => {
  const heading = page.getByRole('heading', { name: messages.videos.heading });
  await page.goto(`/titles/${(await findTitle('Spirited Away')).id}`);
  await scrollToCenter(heading);
  await saveLoadedScreenshot(page, 'video-title-section');

  await page.getByText('0:30').nth(1).click();
  const player = page.locator('video');
  await expect(player).not.toHaveJSProperty('currentTime', 0);
  await player.evaluate((video: HTMLVideoElement, seconds) => {
    video.pause();
    video.currentTime = seconds;
  }, PAUSED_FRAME_SECONDS);
  await expect(player).toHaveJSProperty('seeking', false);
  await saveLoadedScreenshot(page, 'video-view');
});

test('video upload', async ({ page, user, messages }) => {
  const text = messages.videos;
  await page.goto(`/users/${user.id}`);
  await page.getByRole('tab', { name: text.heading }).click();
  await pressButton(page, messages.profile.tabs.videos.create);
  await page.getByText(text.clip.prompt).waitFor();
  await saveLoadedScreenshot(page, 'video-new');

  await pickClip(page, await createTinyClip(240), text.clip.pick);
  await page.getByText('4:00').waitFor();
  await saveLoadedScreenshot(page, 'video-too-long');

  const restoreConnection = await interruptUpload(page, 2);
  await pickClip(page, await createFilmClip(), text.clip.pick);
  await page.getByRole('textbox').fill('Big Buck Bunny (2008)');
  await pressButton(page, text.composer.submit);
  await page.getByText(text.upload.reconnecting).waitFor();
  await saveScreenshot(page, 'video-uploading');

  await pressButton(page, text.upload.cancel);
  await restoreConnection();
  await saveLoadedScreenshot(page, 'video-preview');

  await pressButton(page, text.clip.remove);
  await pickClip(page, await createCorruptClip(), text.clip.pick);
  await pressButton(page, text.composer.submit);
  await page.getByText(text.failureReasons.unreadable).waitFor();
  await saveLoadedScreenshot(page, 'video-failed');

  await pickClip(page, await createFilmClip(), text.replace);
  await page.getByText(text.processingMessage).waitFor();
  await saveLoadedScreenshot(page, 'video-processing');

  await pressButton(page, messages.common.back);
  await page.getByText('0:02').waitFor();
  await saveLoadedScreenshot(page, 'video-profile');
});
