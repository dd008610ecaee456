import {
  createDraft,
  expectStoredBody,
  fetchDraft,
  focusBodyEnd,
  getBodyField,
  getTitleField,
  openDraft,
  OPENING_HTML,
  OPENING_TEXT,
  pressButton,
  publishDraft,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { getServerUrl } from './support/servers';
import { createApiClient, readBody } from './support/users';

/** Four characters: an emoji, a decomposed and a composed accent, and an escaped ampersand. */
const MIXED_HTML = '🎬e\u0301<strong>ñ</strong>&amp;';
const MIXED_LENGTH = 4;

function createBodyHtml(characterCount: number): string {
  return `<p>${MIXED_HTML}${'a'.repeat(characterCount - MIXED_LENGTH)}</p>`;
}

test('publishing straight after typing includes the last word', async ({ page, user }) => {
  await page.goto('/write');
  await getTitleField(page).click();
  await page.keyboard.type('A new article\n');
  await page.keyboard.insertText(OPENING_TEXT);

  await page.keyboard.type(' Rosebud');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Publish');

  await expect(page.getByText(`${OPENING_TEXT} Rosebud`)).toBeVisible();
  const { items } = await readBody(user.api.GET('/me/articles'));
  expect(items).toMatchObject([{ title: 'A new article', status: 'published' }]);
});

test('a draft that never reached the server survives a restart and syncs', async ({
  page,
  user,
}) => {
  const articlesUrl = `${getServerUrl('E2E_API_URL')}/articles/**`;
  await page.route(articlesUrl, (route) => route.abort());
  await page.goto('/write');
  await getTitleField(page).click();
  await page.keyboard.type('On a train\nNo signal');
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await page.goto('/my-articles');
  await page.getByText('On a train').click();
  await expect(getBodyField(page)).toHaveText('No signal');
  await page.unroute(articlesUrl);
  await page.reload();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const { items } = await readBody(user.api.GET('/me/articles'));
  expect(items).toMatchObject([{ title: 'On a train', excerpt: 'No signal' }]);
});

test('publishing offline says so and keeps the draft', async ({ page, user, context }) => {
  const id = await openDraft(page, user);
  await context.setOffline(true);
  await page.keyboard.type(' Offline');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Publish');

  await expect(page.getByText('You’re offline. Check your connection')).toBeVisible();
  await context.setOffline(false);
  await expectStoredBody(user, id, `<p>${OPENING_TEXT} Offline</p>`);
});

test('a body becomes publishable between 99 and 100 characters', async ({ page, user }) => {
  const id = await openDraft(page, user, { bodyHtml: createBodyHtml(99) });
  await expect(page.getByText('Write 1 more character')).toBeVisible();
  await expect(publishDraft(user, id)).rejects.toThrow('article_too_short');

  await page.keyboard.insertText('🍿');

  await expect(page.getByText('100 / 20,000')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Publish');
  await expect(page).toHaveURL(`/articles/${id}`);
});

test('a body that grows from 20,000 to 20,001 characters is kept but not publishable', async ({
  page,
  user,
}) => {
  const id = await openDraft(page, user, { bodyHtml: createBodyHtml(20_000) });
  await expect(page.getByText('20,000 / 20,000')).toBeVisible();
  await publishDraft(user, id);

  await page.keyboard.type('a');

  await expect(page.getByText('20,001 / 20,000')).toBeVisible();
  await expectStoredBody(user, id, createBodyHtml(20_001).normalize());
  await expect(publishDraft(user, id)).rejects.toThrow('article_too_long');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('the caret at line 200 stays in view when the keyboard takes half the screen', async ({
  page,
  user,
}) => {
  await openDraft(page, user, { bodyHtml: '<p>Line</p>'.repeat(199) });
  await page.keyboard.type('\nLast line');

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(getBodyField(page).getByText('Last line')).toBeInViewport({ ratio: 1 });
});

test('readers keep the published text while the author edits', async ({ page, user }) => {
  const id = await createDraft(user);
  await publishDraft(user, id);
  await page.goto('/my-articles?status=published');
  await page.getByRole('button', { name: 'Options for' }).click();
  await pressButton(page, 'Edit');
  await focusBodyEnd(page);

  await page.keyboard.type(' Revised');
  await pressButton(page, 'Close');

  await expect(page.getByText('Unpublished changes')).toBeVisible();
  await expectStoredBody(user, id, `<p>${OPENING_TEXT} Revised</p>`);
  const article = await readBody(
    createApiClient().GET('/articles/{id}', { params: { path: { id } } }),
  );
  expect(article.bodyHtml).toBe(OPENING_HTML);
});

test('unpublishing moves an article to the drafts', async ({ page, user }) => {
  const id = await createDraft(user, { title: 'Second thoughts' });
  await publishDraft(user, id);
  await page.goto('/my-articles?status=published');

  await page.getByRole('button', { name: 'Options for' }).click();
  await pressButton(page, 'Unpublish');
  await page.getByText('Unpublish this article?').waitFor();
  await pressButton(page, 'Unpublish');

  await expect(page.getByText('Nothing published yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await expect(page.getByText('Second thoughts')).toBeVisible();
  expect((await fetchDraft(user, id)).status).toBe('draft');
});

test('a draft deleted offline is deleted on the server after reconnecting', async ({
  page,
  user,
  context,
}) => {
  await createDraft(user);
  await page.goto('/my-articles');
  await page.getByRole('button', { name: 'Options for' }).click();
  await context.setOffline(true);

  await pressButton(page, 'Delete');
  await page.getByText('Delete this draft?').waitFor();
  await pressButton(page, 'Delete');

  await expect(page.getByText('No drafts')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(async () => (await readBody(user.api.GET('/me/articles'))).items).toEqual([]);
});
