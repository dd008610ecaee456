import { seedNearbyLocation } from '../support/appStorage';
import { test } from '../support/fixtures';
import { saveLoadedScreenshot, saveScreenshot } from '../support/saveScreenshot';
import { scrollToCenter } from '../support/scrollToCenter';
import { findTitle } from '../support/titles';

const WHOLE_PAGE_HEIGHT = 3600;

test('explore', async ({ page, context, messages }) => {
  await page.goto('/explore');
  await page.locator('img').first().waitFor();
  await saveLoadedScreenshot(page, 'explore');

  await page.getByRole('searchbox').focus();
  await page.getByText(messages.search.recent.emptyTitle).waitFor();
  await saveScreenshot(page, 'search-start');

  await page.getByRole('searchbox').fill('the');
  await page.getByText(messages.common.titleKinds.movie).first().waitFor();
  await saveScreenshot(page, 'search');

  await context.setOffline(true);
  await page.getByRole('searchbox').fill('zzzz');
  await page.getByText(messages.search.emptyTitle).waitFor();
  await saveScreenshot(page, 'search-offline');
});

test('title', async ({ page, user, messages }) => {
  const title = await findTitle('Cidade de Deus');
  await user.api.PUT('/ratings/{titleId}', {
    params: { path: { titleId: title.id } },
    body: { score: 4.5 },
  });
  await page.goto(`/titles/${title.id}`);
  await page.getByText(messages.titles.similarTitles).waitFor();
  await saveScreenshot(page, 'title');

  await scrollToCenter(page.getByRole('heading', { name: messages.titles.awards }));
  await saveScreenshot(page, 'title-credits');

  await page.getByRole('button', { name: messages.titles.trailer }).click();
  await page.locator('video').waitFor();
  await saveScreenshot(page, 'title-trailer');
});

test('whole title page', async ({ page, context, viewport, signInAsDemoUser, messages }) => {
  await signInAsDemoUser('member');
  await seedNearbyLocation(context, { lat: -23.55, lng: -46.63 });
  await page.setViewportSize({ width: viewport?.width ?? 0, height: WHOLE_PAGE_HEIGHT });
  await page.goto(`/titles/${(await findTitle('Cidade de Deus')).id}`);
  await page.getByText(messages.titles.similarTitles).waitFor();
  await saveLoadedScreenshot(page, 'title-whole');
});

test('show for a visitor', async ({ page, messages }) => {
  await page.goto(`/titles/${(await findTitle('Breaking Bad')).id}`);
  await page.getByText(messages.titles.similarTitles).waitFor();
  await saveScreenshot(page, 'title-show');
});
