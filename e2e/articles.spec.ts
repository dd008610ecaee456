import { findDemoArticle } from './support/articles';
import { expect, test } from './support/fixtures';
import { readListItems } from './support/lists';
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

test('adds a title to Want to Watch from its card', async ({ page, user }) => {
  const article = await findDemoArticle('Parasite');
  await page.goto(`/articles/${article.id}`);

  await page.getByRole('checkbox', { name: 'Want to watch · Parasite' }).click();

  await expect
    .poll(() => readListItems(user, user.watchlistId))
    .toMatchObject([{ title: { name: 'Parasite' } }]);
});

test('shows an opened article after a restart without the server', async ({ page, context }) => {
  const article = await findDemoArticle('Parasite');
  await page.goto(`/articles/${article.id}`);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('The descent'));

  await context.route(`${getServerUrl('E2E_API_URL')}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByRole('heading', { name: 'The descent' })).toBeVisible();
});
