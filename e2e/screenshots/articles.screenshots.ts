import { randomUUID } from 'node:crypto';

import type { Route } from '@playwright/test';

import { findDemoArticle } from '../support/articles';
import { createDraft, pickImage, pressButton } from '../support/editor';
import { test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { scrollToCenter } from '../support/scrollToCenter';
import { getServerUrl } from '../support/servers';

const HEADLINE_PREFIXES = { 'en-US': 'Parasite', 'es-419': 'Roma', 'pt-BR': 'Central do Brasil' };

test('article reader', async ({ page, appLocale, messages }) => {
  const article = await findDemoArticle(HEADLINE_PREFIXES[appLocale]);
  const imageButton = page.getByRole('button', { name: messages.images.openFullScreen });
  await page.goto(`/articles/${article.id}`);
  await page.getByText(messages.articles.related).waitFor();
  await saveScreenshot(page, 'article');

  await scrollToCenter(page.getByRole('listitem').first());
  await saveScreenshot(page, 'article-body');

  await scrollToCenter(page.getByText(messages.articles.related));
  await saveScreenshot(page, 'article-end');

  await imageButton.click();
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'article-image');
});

test('article list', async ({ page, messages }) => {
  const firstCard = page.getByRole('button', { name: /· \d+ min/ }).first();
  await page.goto('/articles');
  await firstCard.waitFor();
  await saveScreenshot(page, 'articles');

  await page.route(`${getServerUrl('E2E_API_URL')}/articles/*`, () => {});
  await firstCard.click();
  await page.getByLabel(messages.common.loading).waitFor();
  await saveScreenshot(page, 'article-loading');
});

test('unpublished article', async ({ page, user, messages }) => {
  await page.goto(`/articles/${await createDraft(user)}`);
  await page.getByText(messages.articles.draftNotice).waitFor();
  await saveScreenshot(page, 'article-unpublished');
});

test('unavailable article', async ({ page, messages }) => {
  await page.goto(`/articles/${randomUUID()}`);
  await page.getByText(messages.common.unavailableTitle).waitFor();
  await saveScreenshot(page, 'article-unavailable');
});

test('cover upload', async ({ page, user, messages }) => {
  const uploadRoute = new Promise<Route>((resolve) => {
    void page.route(`${getServerUrl('E2E_API_URL')}/images`, resolve);
  });
  await page.goto(`/write/${await createDraft(user)}/publish`);
  await pickImage(page, page.getByRole('button', { name: messages.images.add }));
  await page.getByRole('dialog').dblclick();
  await saveScreenshot(page, 'cover-crop');

  await pressButton(page, messages.images.confirmCrop);
  const route = await uploadRoute;
  await saveScreenshot(page, 'cover-uploading');

  await route.abort();
  await page.getByRole('button', { name: messages.common.retry }).waitFor();
  await saveScreenshot(page, 'cover-failed');
});
