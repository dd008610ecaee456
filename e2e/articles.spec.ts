import { findDemoArticle } from './support/articles';
import { createDraft, fetchDraft, pickImage, pressButton } from './support/editor';
import { expect, test } from './support/fixtures';
import { readListItems } from './support/lists';
import { blockApi } from './support/offline';
import { getServerUrl } from './support/servers';

test('opens an image full screen for a visitor', async ({ page }) => {
  const article = await findDemoArticle('Parasite');
  await page.goto(`/articles/${article.id}`);

  await page.getByRole('button', { name: 'View image full screen' }).click();

  await expect(page.getByRole('dialog').locator('img[src$=".webp"]')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('adds a title to Want to Watch from its card in the body', async ({ page, user }) => {
  const article = await findDemoArticle('Parasite');
  await page.goto(`/articles/${article.id}`);

  await page.getByRole('checkbox', { name: 'Want to watch · Parasite' }).first().click();

  await expect
    .poll(() => readListItems(user, user.watchlistId))
    .toMatchObject([{ title: { name: 'Parasite' } }]);
});

test('shows an opened article after a restart without the server', async ({ page }) => {
  const article = await findDemoArticle('Parasite');
  await page.goto(`/articles/${article.id}`);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('The descent'));

  await blockApi(page);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'The descent' })).toBeVisible();
});

test('uploads the cropped cover when a failed upload is retried', async ({ page, user }) => {
  const articleId = await createDraft(user);
  await page.route(`${getServerUrl('E2E_API_URL')}/images`, (route) => route.abort(), { times: 1 });
  await page.goto(`/write/${articleId}/publish`);
  await pickImage(page, page.getByRole('button', { name: 'Add a photo' }));
  await pressButton(page, 'Use photo');

  await pressButton(page, 'Retry');

  await expect
    .poll(async () => {
      const { coverImage } = await fetchDraft(user, articleId);
      return coverImage ? coverImage.width / coverImage.height : 0;
    })
    .toBeCloseTo(16 / 9);
});
