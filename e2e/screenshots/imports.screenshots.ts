import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createCsvFile, pickFile } from '../support/imports';
import { saveLoadedScreenshot, saveScreenshot } from '../support/saveScreenshot';
import { scrollToCenter } from '../support/scrollToCenter';
import { REPOSITORY_DIRECTORY } from '../support/servers';

const ARCHIVE_NAME = 'letterboxd-export.zip';
const ARCHIVE_PATH = path.join(REPOSITORY_DIRECTORY, 'e2e/screenshots/fixtures', ARCHIVE_NAME);

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

test('import steps', async ({ page, context, user: _user, messages: { imports, common } }) => {
  test.slow();
  await page.goto('/import');
  await expect(page.getByText(imports.start.introduction)).toBeVisible();
  await saveScreenshot(page, 'import-start');

  const buffer = await readFile(ARCHIVE_PATH);
  await pickFile(page, imports.start.chooseFile, { name: ARCHIVE_NAME, buffer });
  await expect(page.getByText(imports.preview.titles)).toBeVisible();
  await saveScreenshot(page, 'import-preview');

  // Without status updates the screen stays on its progress step.
  await context.route('**/imports/*', (route) => route.abort());
  await pressButton(page, imports.preview.confirm.zero);
  await expect(page.getByText(imports.progress.hint)).toBeVisible();
  await saveScreenshot(page, 'import-progress');
  await context.unroute('**/imports/*');

  await expect(page.getByText(imports.summary.imported)).toBeVisible();
  await saveScreenshot(page, 'import-summary');

  for (const { name, link, content } of [
    { name: 'matches', link: imports.ambiguous.hint, content: imports.ambiguous.addNew },
    { name: 'diary', link: imports.diary.hint, content: imports.diary.addAll },
    { name: 'notices', link: imports.notices.subtitle, content: 'watched.csv' },
  ]) {
    await pressButton(page, link);
    await expect(page.getByText(content).first()).toBeVisible();
    await saveScreenshot(page, `import-${name}`);
    await pressButton(page, common.back);
  }
});

test('import failures', async ({ page, user: _user, messages: { imports, common } }) => {
  await page.goto('/lists/watched');
  await expect(page.getByText(imports.action)).toBeVisible();
  await saveScreenshot(page, 'import-from-watched');
  await pressButton(page, imports.action);

  const diaryFile = createCsvFile('diary.csv', ['Name,Year,Watched Date', 'Roma,2018,03/04/2021']);
  await pickFile(page, imports.start.chooseFile, diaryFile);
  await expect(page.getByText(imports.dateOrder.heading)).toBeVisible();
  await saveScreenshot(page, 'import-date-order');

  await pressButton(page, imports.chooseAnotherFile);
  await pickFile(page, imports.start.chooseFile, createCsvFile('profile.csv', ['Username']));
  await expect(page.getByText(imports.failureHeading)).toBeVisible();
  await saveScreenshot(page, 'import-failure');

  await pressButton(page, common.back);
  await page.getByRole('tab', { name: 'IMDb' }).click();
  await scrollToCenter(page.getByText(imports.statuses.failed));
  await saveScreenshot(page, 'import-recent');
});

test('import in the taste picker', async ({ page, user: _user, messages: { imports } }) => {
  await page.goto('/onboarding/taste');
  await expect(page.getByText(imports.action)).toBeVisible();
  await saveLoadedScreenshot(page, 'import-from-taste-picker');
});

test('export', async ({ page, user: _user, messages: { dataExport } }) => {
  await page.goto('/export');
  await expect(page.getByText(dataExport.privacy)).toBeVisible();
  await saveScreenshot(page, 'export');
});
