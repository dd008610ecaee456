import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { getServerUrl } from '../support/servers';

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.getByRole('tabpanel').hover();
  await page.mouse.wheel(0, distance);
}

test('home', async ({ page, messages, signInAsDemoUser }) => {
  const { home, trends } = messages;
  await signInAsDemoUser('member');
  await page.goto('/');
  await page.getByText(home.trending).waitFor();
  await saveScreenshot(page, 'home');
  for (const index of [1, 2, 3]) {
    await scrollDown(page, 700);
    await saveScreenshot(page, `home-scrolled-${index}`);
  }

  await page.getByRole('tab', { name: home.tabs.following }).click();
  await page.getByRole('tabpanel').locator('img').first().waitFor();
  await saveScreenshot(page, 'home-following');

  await page.getByRole('tab', { name: home.tabs.trends }).click();
  await saveScreenshot(page, 'home-trends');
  await scrollDown(page, 700);
  await saveScreenshot(page, 'home-trends-scrolled');
  await page.getByRole('button', { name: trends.previousWeek }).click();
  await page.getByRole('button', { name: trends.previousWeek }).waitFor();
  await saveScreenshot(page, 'home-trends-past');

  await page.getByRole('button', { name: home.create.heading, exact: true }).click();
  await page.getByText(home.create.list.description).waitFor();
  await saveScreenshot(page, 'home-create');
});

test('home on a new server', async ({ page, context, user: _user, messages: { home } }) => {
  const apiUrl = getServerUrl('E2E_API_URL');
  await page.route(
    `${apiUrl}/feed`,
    async (route) => {
      await page.getByRole('progressbar').waitFor();
      await saveScreenshot(page, 'home-loading');
      await route.fulfill({ json: { items: [], nextCursor: null } });
    },
    { times: 1 },
  );
  await page.route(`${apiUrl}/trends`, (route) =>
    route.fulfill({ json: { weeks: [], recap: null } }),
  );
  await page.goto('/');
  await page.getByText(home.featuredToday).waitFor();
  await saveScreenshot(page, 'home-no-posts');

  await page.getByRole('tab', { name: home.tabs.following }).click();
  await page.getByRole('tabpanel').getByText('@').first().waitFor();
  await saveScreenshot(page, 'home-following-empty');

  await context.setOffline(true);
  await page.getByRole('tab', { name: home.tabs.trends }).click();
  await saveScreenshot(page, 'home-trends-empty');
});
