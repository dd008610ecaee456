import { createList, holdRowOver } from '../support/customLists';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { saveSharedImage } from '../support/saveSharedImage';
import { findTitle } from '../support/titles';
import { readBody } from '../support/users';

test('list editor', async ({ page, signInAsDemoUser, messages }) => {
  const { common, customLists, imageSharing } = messages;
  await signInAsDemoUser('member');
  await page.goto('/lists');
  const tile = page.getByRole('button', { name: 'Latin America top 10' });
  await tile.click();
  const note = page.getByText('Bring tissues.');
  await expect(note).toBeVisible();
  await saveScreenshot(page, 'custom-lists-editor');

  await note.click();
  await expect(page.getByText(customLists.item.moveToBottom)).toBeInViewport();
  await saveScreenshot(page, 'custom-lists-item');

  await page.getByRole('button', { name: common.done }).click();
  await page.getByRole('button', { name: common.moreOptions }).click();
  const imageRow = page.getByRole('button', { name: imageSharing.heading });
  await expect(imageRow).toBeInViewport();
  await saveScreenshot(page, 'custom-lists-menu');

  await imageRow.click();
  await expect(page.getByRole('heading', { name: imageSharing.heading })).toBeInViewport();
  await saveScreenshot(page, 'custom-lists-image');

  await saveSharedImage(page, imageSharing.share, 'custom-lists-shared-file');

  await page.getByRole('button', { name: common.moreOptions }).click();
  await page.getByRole('button', { name: messages.lists.edits.delete }).click();
  await expect(page.getByText(customLists.deletion.title)).toBeInViewport();
  await saveScreenshot(page, 'custom-lists-deletion');
});

test('offline drag', async ({ page, context, user, messages: { common, customLists } }) => {
  const listId = await createList(user, ['City of God', 'Central Station', 'Roma', 'Wild Tales'], {
    description: 'The ones I press on every friend who asks.',
  });
  await page.goto(`/lists/${listId}`);
  await page.getByText(customLists.item.addNote).first().click();
  await page.getByRole('textbox').fill('The chicken chase alone.');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await page.getByRole('button', { name: common.done }).click();
  await holdRowOver(page, 1, 1);
  await saveScreenshot(page, 'custom-lists-drag');
});

test('new list', async ({ page, user: _user, messages: { customLists, catalog } }) => {
  const { templates, form } = customLists;
  await page.goto('/lists');
  await expect(page.getByText(customLists.noListsTitle)).toBeVisible();
  await saveScreenshot(page, 'custom-lists-hub-empty');

  await page.getByRole('button', { name: customLists.newList }).click();
  const rankedCard = page.getByRole('button', { name: templates.ranked.summary });
  await expect(rankedCard).toBeInViewport();
  await saveScreenshot(page, 'custom-lists-templates');

  await rankedCard.click();
  await page.getByRole('button', { name: form.create }).click();
  await saveScreenshot(page, 'custom-lists-form');

  await page.getByRole('textbox', { name: form.name }).fill(templates.themed.example);
  await page.getByRole('radio', { name: templates.themed.name }).click();
  await page.getByText(form.genreHint).click();
  await page.getByRole('radio', { name: catalog.genres.animation }).click();
  await page.getByRole('button', { name: form.create }).click();
  await page.getByText(customLists.suggestions.heading).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'custom-lists-suggestions');

  await page.getByRole('button', { name: customLists.addTitles }).click();
  await page.getByTestId('sheet').getByRole('checkbox').first().click();
  await expect(page.getByRole('checkbox', { checked: true })).toBeVisible();
  await saveScreenshot(page, 'custom-lists-title-picker');
});

test('public list', async ({ page, signInAsDemoUser }) => {
  const { api } = await signInAsDemoUser('member');
  const { items } = await readBody(
    api.GET('/public-lists', { params: { query: { query: 'cinema nacional' } } }),
  );
  await page.goto(`/lists/${items[0]?.id}`);
  await expect(page.getByText('Aquele Oscar era da Fernanda.')).toBeVisible();
  await saveScreenshot(page, 'custom-lists-public');
});

test('add to list', async ({ page, signInAsDemoUser }) => {
  await signInAsDemoUser('member');
  await page.goto(`/sheets/add-to-list/${(await findTitle('Coco')).id}`);
  await expect(page.getByRole('checkbox', { checked: true })).toBeInViewport();
  await saveScreenshot(page, 'custom-lists-add');
});
