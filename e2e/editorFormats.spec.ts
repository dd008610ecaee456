import type { Page } from '@playwright/test';

import { CLIPBOARD_SAMPLES } from './support/clipboardSamples';
import {
  expectStoredBody,
  fetchDraft,
  getBodyField,
  getTitleField,
  getTool,
  openDraft,
  OPENING_HTML,
  pasteIntoBody,
  pickImage,
  pressButton,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { findTitle } from './support/titles';
import type { TestUser } from './support/users';

/** Publishes, finds `readerText` in the reader, then makes the editor save the published body again. */
async function expectRoundTrip(
  page: Page,
  user: TestUser,
  id: string,
  expectedHtml: string,
  readerText: string,
) {
  await pressButton(page, 'Continue');
  await pressButton(page, 'Publish');
  await expect(page).toHaveURL(`/articles/${id}`);
  await expect(page.getByText(readerText).first()).toBeVisible();
  await expectStoredBody(user, id, OPENING_HTML + expectedHtml);

  await page.goto(`/write/${id}`);
  await getTitleField(page).click();
  await page.keyboard.type('\nUpdate\n');
  await expectStoredBody(user, id, `<p>Update</p>${OPENING_HTML}${expectedHtml}`);
}

test.describe('from the editor to the reader and back', () => {
  test('inline formats are unchanged', async ({ page, user }) => {
    const id = await openDraft(page, user);
    await page.keyboard.press('Enter');

    for (const label of ['Bold', 'Italic', 'Underline', 'Strikethrough', 'Spoiler']) {
      await getTool(page, label).click();
      await page.keyboard.type(label);
      await getTool(page, label).click();
      await page.keyboard.type(' & ');
    }
    await getTool(page, 'Link').click();
    await page.getByRole('textbox', { name: 'Web address' }).fill('example.com/?a=1&b=2');
    await page.getByRole('textbox', { name: 'Text to show' }).fill('<link>');
    await pressButton(page, 'Save');
    await getBodyField(page).getByText('<link>').waitFor();

    const expectedParts = [
      '<strong>Bold</strong>',
      '<em>Italic</em>',
      '<u>Underline</u>',
      '<s>Strikethrough</s>',
      '<span data-spoiler="">Spoiler</span>',
      '<a href="https://example.com/?a=1&amp;b=2">&lt;link></a>',
    ];
    await expectRoundTrip(page, user, id, `<p>${expectedParts.join(' &amp; ')}</p>`, '<link>');
  });

  test('block formats are unchanged', async ({ page, user }) => {
    const id = await openDraft(page, user);

    for (const label of ['Heading', 'Subheading', 'Quote', 'Bulleted list', 'Numbered list']) {
      await page.keyboard.press('Enter');
      await getTool(page, label).click();
      await page.keyboard.type(label);
    }
    await getTool(page, 'Divider').click();
    await page.keyboard.type('One');
    await page.keyboard.press('Shift+Enter');
    await page.keyboard.type('Two');

    const expectedHtml =
      '<h2>Heading</h2><h3>Subheading</h3><blockquote>Quote</blockquote>' +
      '<ul><li>Bulleted list</li></ul><ol><li>Numbered list</li></ol><hr><p>One<br>Two</p>';
    await expectRoundTrip(page, user, id, expectedHtml, 'Numbered list');
  });

  test('an image with a caption is unchanged', async ({ page, user }) => {
    const id = await openDraft(page, user);

    await pickImage(page, getTool(page, 'Image'));
    await getBodyField(page).getByRole('textbox', { name: 'Caption' }).click();
    await page.keyboard.type('The patio');

    const imageId = await getBodyField(page).locator('img').getAttribute('data-image-id');
    const expectedHtml = `<figure><img data-image-id="${imageId}"><figcaption>The patio</figcaption></figure>`;
    await expectRoundTrip(page, user, id, expectedHtml, 'The patio');
    await expect(getBodyField(page).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  });

  test('a title card is unchanged and links its title', async ({ page, user }) => {
    const title = await findTitle('Central do Brasil');
    const id = await openDraft(page, user);

    await getTool(page, 'Movie or show card').click();
    await page.getByRole('searchbox').fill(title.name);
    await page.getByRole('button', { name: title.name }).first().click();
    await getBodyField(page).getByText(title.name).waitFor();

    await expectRoundTrip(
      page,
      user,
      id,
      `<figure data-title-id="${title.id}"></figure>`,
      title.name,
    );
    expect((await fetchDraft(user, id)).titleIds).toEqual([title.id]);
  });
});

for (const { source, html, expectedHtml } of CLIPBOARD_SAMPLES) {
  test(`a paste from ${source} keeps only supported formatting`, async ({ page, user }) => {
    const id = await openDraft(page, user, { bodyHtml: '' });

    await pasteIntoBody(page, { 'text/html': html });

    await expect(getBodyField(page)).toHaveJSProperty('innerHTML', expectedHtml);
    await expectStoredBody(user, id, expectedHtml);
  });
}

test('text cut from a spoiler is pasted as a spoiler', async ({ page, user }) => {
  const spoilerHtml = '<span data-spoiler="">The sled</span>';
  const id = await openDraft(page, user, { bodyHtml: `<p>!</p><p>${spoilerHtml}</p>` });

  for (const key of ['Shift+Home', 'ControlOrMeta+x', 'ArrowUp', 'ControlOrMeta+v']) {
    await page.keyboard.press(key);
  }

  await expectStoredBody(user, id, `<p>${spoilerHtml}!</p>`);
});

test('IME input in an empty body is not doubled', async ({ page, user, context }) => {
  const id = await openDraft(page, user, { bodyHtml: '' });
  const session = await context.newCDPSession(page);

  for (const [composedText, text] of Object.entries({ '´': 'É', えいが: '映画' })) {
    await session.send('Input.imeSetComposition', {
      text: composedText,
      selectionStart: 1,
      selectionEnd: 1,
    });
    await session.send('Input.insertText', { text });
  }

  await expectStoredBody(user, id, '<p>É映画</p>');
});

test('a format applied during IME input keeps the composed word once', async ({
  page,
  user,
  context,
}) => {
  const id = await openDraft(page, user, { bodyHtml: '' });
  const session = await context.newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: 'Ação',
    selectionStart: 4,
    selectionEnd: 4,
  });

  await getTool(page, 'Bulleted list').click();
  await page.keyboard.type('!');

  await expectStoredBody(user, id, '<ul><li>Ação!</li></ul>');
});

test('the toolbar shows the formats at the caret', async ({ page, user }) => {
  await openDraft(page, user, { bodyHtml: '<blockquote><strong>Listen</strong></blockquote>' });

  await expect(getTool(page, 'Bold')).toBeChecked();
  await expect(getTool(page, 'Quote')).toBeChecked();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(2);
});

test('undo and redo step through typing and formatting', async ({ page, user }) => {
  const id = await openDraft(page, user, { bodyHtml: '<p>Roma</p>' });
  await page.keyboard.insertText(' again');
  await getTool(page, 'Heading').click();

  await getTool(page, 'Undo').click();
  await getTool(page, 'Undo').click();
  await expect(getBodyField(page)).toHaveText('Roma');
  await getTool(page, 'Redo').click();

  await expectStoredBody(user, id, '<p>Roma again</p>');
});
