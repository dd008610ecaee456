import {
  createDraft,
  getBodyField,
  getTitleField,
  getTool,
  openDraft,
  pickImage,
  pressButton,
  publishDraft,
} from '../support/editor';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { findTitle } from '../support/titles';

const DRAFT = {
  title: 'Roma y el sonido de una casa',
  bodyHtml:
    '<p>Antes de la primera imagen ya oímos el agua. Cuarón filma la memoria <strong>con los oídos</strong>.</p>' +
    '<h2>Tres escenas para escuchar</h2><ul><li>El patio recién lavado</li>' +
    '<li>El <a href="https://example.com/">afilador</a> que cruza la calle</li>' +
    '<li><span data-spoiler="">Las olas, al final</span></li></ul>' +
    '<blockquote>Una casa entera cabe en un balde de agua.</blockquote>',
};

test('new article', async ({ page, user, messages }) => {
  await page.goto('/my-articles');
  await page.getByText(messages.myWriting.emptyTitles.draft).waitFor();
  await saveScreenshot(page, 'my-articles-empty');

  await page.goto('/write');
  await getTitleField(page).waitFor();
  await saveScreenshot(page, 'editor-empty');

  await pressButton(page, messages.articleEditor.continue);
  await page.getByText(messages.articleEditor.publish.language).waitFor();
  await saveScreenshot(page, 'editor-publish-incomplete');

  const { id: titleId } = await findTitle('Roma');
  await openDraft(page, user, {
    bodyHtml: `<h3>Listen first</h3><figure data-title-id="${titleId}"></figure><p>Then look.</p>`,
  });
  await getBodyField(page).locator('cite').waitFor();
  await saveScreenshot(page, 'editor-title-card');

  await pickImage(page, getTool(page, messages.articleEditor.tools.image));
  await getBodyField(page).locator('figcaption').waitFor();
  await getTool(page, messages.articleEditor.tools.more).click();
  await page.getByText(messages.drafts.saved, { exact: true }).waitFor();
  await saveScreenshot(page, 'editor-embeds');
});

test('editor and publish step', async ({ page, user, messages }) => {
  const text = messages.articleEditor;
  await openDraft(page, user, { ...DRAFT, titleIds: [(await findTitle('Roma')).id] });
  await getBodyField(page).getByText('con los oídos').selectText();
  await page.getByRole('switch', { name: text.tools.bold, checked: true }).waitFor();
  await saveScreenshot(page, 'editor');

  await getBodyField(page).getByText('afilador').click();
  await getTool(page, text.tools.link).click();
  await page.getByText(text.link.edit).waitFor();
  await saveScreenshot(page, 'editor-link');
  await pressButton(page, text.link.remove);

  await pressButton(page, text.continue);
  await page.getByText(text.publish.language).waitFor();
  await saveScreenshot(page, 'editor-publish');

  await pressButton(page, text.publish.preview);
  await page.getByText(text.publish.previewNotice).waitFor();
  await saveScreenshot(page, 'editor-preview');
});

test('my articles', async ({ page, context, user, messages }) => {
  await publishDraft(user, await createDraft(user, { titleIds: [(await findTitle('Dune')).id] }));
  await createDraft(user, { title: '' });
  await createDraft(user, { ...DRAFT, titleIds: [(await findTitle('Roma')).id] });
  await page.goto('/my-articles');
  await page.getByText(DRAFT.title).click();
  await getTitleField(page).waitFor();

  await context.setOffline(true);
  await getTitleField(page).fill(`${DRAFT.title} vacía`);
  await page.getByText(messages.drafts.savedOnDevice).waitFor();
  await saveScreenshot(page, 'editor-offline');
  await pressButton(page, messages.common.close);
  await page.getByText(messages.myWriting.heading).waitFor();
  await saveScreenshot(page, 'my-articles');

  await context.setOffline(false);
  await page.getByRole('tab', { name: messages.myWriting.tabs.published }).click();
  await pressButton(page, messages.myWriting.options.replace('%{title}', 'The sound of a house'));
  await page.getByText(messages.myWriting.unpublish).waitFor();
  await saveScreenshot(page, 'my-articles-options');

  await pressButton(page, messages.myWriting.unpublish);
  await expect(page.getByText(messages.myWriting.unpublishTitle)).toBeInViewport();
  await saveScreenshot(page, 'my-articles-unpublish');
});
