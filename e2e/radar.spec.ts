import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { addListItem, tapScore } from './support/lists';
import { rateDramas } from './support/radar';
import { findTitle } from './support/titles';

test('a member with 9 ratings is asked for one more and sees no chart', async ({ page, user }) => {
  await rateDramas(user, 9);

  await page.goto('/lists/radar');

  await expect(page.getByRole('heading', { name: 'Rate 1 more title' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Radar chart' })).toHaveCount(0);
});

test('the tenth rating reveals the chart, also offline', async ({ page, context, user }) => {
  await rateDramas(user, 9);
  await addListItem(user, user.watchedListId, (await findTitle('Psycho')).id);
  await page.goto('/lists/radar');
  await page.getByRole('button', { name: 'Psycho' }).click();
  await context.setOffline(true);

  await tapScore(page.getByTestId('sheet'), 5);

  await expect(page.getByRole('img', { name: 'Radar chart' })).toBeVisible();
});

test('an axis opens its rated titles', async ({ page, user }) => {
  await rateDramas(user, 10);
  await page.goto('/lists/radar');

  await page.getByRole('button', { name: 'Drama: 4.0 out of 5, from 10 ratings' }).click();

  await expect(page.getByText('10 ratings · Your average is 4.0')).toBeVisible();
});

async function shareRadar(page: Page): Promise<Download> {
  await page.goto('/lists/radar');
  await page.getByRole('button', { name: 'Share' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share image' }).click();
  return download;
}

async function readPngWidth(download: Download): Promise<number> {
  const widthByteOffset = 16;
  return (await readFile(await download.path())).readUInt32BE(widthByteOffset);
}

test('the radar is shared as a PNG', async ({ page, signInAsDemoUser }) => {
  await signInAsDemoUser('member');

  const download = await shareRadar(page);

  expect(download.suggestedFilename()).toMatch(/\.png$/);
});

test('a small phone shares the radar at full size', async ({ page, signInAsDemoUser }) => {
  await signInAsDemoUser('member');
  const expectedWidth = await readPngWidth(await shareRadar(page));
  await page.setViewportSize({ width: 320, height: 568 });

  const download = await shareRadar(page);

  expect(await readPngWidth(download)).toBe(expectedWidth);
});
