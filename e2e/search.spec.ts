import { createList } from './support/customLists';
import { expect, test } from './support/fixtures';
import { createApiClient, readBody } from './support/users';

test('opens a title found by its original name', async ({ page }) => {
  await page.goto('/explore');

  await page.getByRole('searchbox').fill('cidade de deus');
  await page.getByRole('button', { name: /^City of God 2002/ }).click();

  await expect(page.getByRole('heading', { name: 'City of God' })).toBeVisible();
});

test('finds a cached title while offline', async ({ page, context }) => {
  const { items } = await readBody(createApiClient().GET('/title-collections'));
  const name = items[0]?.titles[0]?.name ?? '';
  await page.goto('/explore');
  await page.getByRole('button', { name, exact: true }).first().waitFor();
  await context.setOffline(true);

  await page.getByRole('searchbox').fill(name);

  await expect(page.getByText(name, { exact: true })).toBeVisible();
});

test('a search whose result was opened is offered after a restart', async ({ page }) => {
  await page.goto('/explore');
  await page.getByRole('searchbox').fill('subtitle club');
  await page.getByRole('button', { name: /^The Subtitle Club/ }).click();
  await page.getByRole('heading', { name: 'The Subtitle Club' }).waitFor();

  await page.goto('/explore');
  await page.getByRole('searchbox').click();

  await expect(page.getByRole('button', { name: 'subtitle club', exact: true })).toBeVisible();
});

test('a deleted list leaves the results that opened it', async ({ page, user, messages }) => {
  const name = `Picks of ${user.handle}`;
  await createList(user, ['Roma'], { name, isPublic: true });
  await page.goto('/explore');
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).click();

  await page.getByRole('button', { name: messages.common.moreOptions }).click();
  await page.getByRole('button', { name: messages.lists.edits.delete }).click();
  await page.getByRole('button', { name: messages.common.delete, exact: true }).click();

  await expect(page.getByText(messages.search.emptyTitle)).toBeVisible();
});
