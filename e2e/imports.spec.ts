import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { createCsvFile, pickFile } from './support/imports';
import { rateDramas } from './support/radar';
import { createUser } from './support/users';

test('an empty Watched list is filled from an IMDb file', async ({ page, user: _user }) => {
  const lines = ['Const,Your Rating,Title,Title Type,Year', 'tt0054215,9,Psycho,Movie,1960'];
  await page.goto('/lists/watched');
  await page.getByRole('button', { name: 'Import from Letterboxd or IMDb' }).click();
  await pickFile(page, 'Choose a file', createCsvFile('ratings.csv', lines));

  await page.getByRole('button', { name: 'Import 1 title' }).click();
  await page.getByRole('button', { name: 'See my lists' }).click();

  await expect(page.getByRole('button', { name: /Watched.*1 title/ })).toBeVisible();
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
