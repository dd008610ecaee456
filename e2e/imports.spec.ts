import { readFile } from 'node:fs/promises';

import { seedSession } from './support/appStorage';
import { expect, test } from './support/fixtures';
import { createCsvFile, pickFile } from './support/imports';
import { rateDramas } from './support/radar';
import {
  authenticateUser,
  createUniqueEmail,
  createUniqueHandle,
  createUser,
} from './support/users';

const IMDB_FILE = createCsvFile('ratings.csv', [
  'Const,Your Rating,Title,Title Type,Year',
  'tt0054215,9,Psycho,Movie,1960',
]);

test('an empty Watched list is filled from an IMDb file', async ({ page, user: _user }) => {
  await page.goto('/lists/watched');
  await page.getByRole('button', { name: 'Import from Letterboxd or IMDb' }).click();
  await pickFile(page, 'Choose a file', IMDB_FILE);

  await page.getByRole('button', { name: 'Import 1 title' }).click();
  await page.getByRole('button', { name: 'See my lists' }).click();

  await expect(page.getByRole('button', { name: /Watched.*1 title/ })).toBeVisible();
});

test('an import from the taste picker ends the onboarding', async ({ page, context }) => {
  await seedSession(context, await authenticateUser(createUniqueEmail()));
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(createUniqueHandle());
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Import from Letterboxd or IMDb' }).click();
  await pickFile(page, 'Choose a file', IMDB_FILE);
  await page.getByRole('button', { name: 'Import 1 title' }).click();

  await page.getByRole('button', { name: 'See my lists' }).click();

  await expect(page.getByRole('tab', { name: 'Lists', selected: true })).toBeVisible();
  await expect(page.getByText('Your taste', { exact: true })).not.toBeAttached();
});

test('a downloaded export can be imported by another member', async ({
  page,
  user,
  openSecondDevice,
}) => {
  await rateDramas(user, 3);
  await page.goto('/export');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const buffer = await readFile(await (await download).path());
  const otherPage = await openSecondDevice(await createUser());
  await otherPage.goto('/import');

  await pickFile(otherPage, 'Choose a file', { name: 'platea.zip', buffer });

  await expect(otherPage.getByRole('button', { name: 'Import 3 titles' })).toBeVisible();
});
