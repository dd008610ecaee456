import type { Page } from '@playwright/test';

import { getDemoUser } from '../support/demoUsers';
import { test } from '../support/fixtures';
import { saveLoadedScreenshot, saveScreenshot } from '../support/saveScreenshot';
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
  await saveLoadedScreenshot(page, 'home');
  for (const index of [1, 2, 3]) {
    await scrollDown(page, 700);
    await saveLoadedScreenshot(page, `home-scrolled-${index}`);
  }

  await page.getByRole('tab', { name: home.tabs.following }).click();
  await page.getByRole('tabpanel').locator('img').first().waitFor();
  await saveLoadedScreenshot(page, 'home-following');

  await page.getByRole('tab', { name: home.tabs.trends }).click();
  await saveLoadedScreenshot(page, 'home-trends');
  await scrollDown(page, 700);
  await saveLoadedScreenshot(page, 'home-trends-scrolled');
  await page.getByRole('button', { name: trends.previousWeek }).click();
  await page.getByRole('button', { name: trends.previousWeek }).waitFor();
  await saveLoadedScreenshot(page, 'home-trends-past');

  await page.getByRole('button', { name: trends.weekOf.replace('%{date}', '') }).click();
  await page.getByRole('heading', { name: trends.chooseWeek }).waitFor();
  await saveLoadedScreenshot(page, 'home-trends-weeks');
  await page.getByRole('radio').first().click();

  await page.getByRole('button', { name: home.create.heading, exact: true }).click();
  await page.getByText(home.create.list.description).waitFor();
  await saveLoadedScreenshot(page, 'home-create');
});

test('home on a new server', async ({ page, context, user: _user, messages }) => {
  const { follows, home } = messages;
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
  await saveLoadedScreenshot(page, 'home-no-posts');

  await page.getByRole('tab', { name: home.tabs.following }).click();
  await page.getByRole('tabpanel').getByText('@').first().waitFor();
  await saveLoadedScreenshot(page, 'home-following-empty');

  // Following the shared demo account would change it for other tests.
  const followPattern = new RegExp(
    `^${follows.follow.label} (?!${getDemoUser('member').displayName})`,
  );
  await page.getByRole('button', { name: followPattern }).first().click();
  await page.getByText(home.following.ready.title).waitFor();
  await saveLoadedScreenshot(page, 'home-following-ready');

  await context.setOffline(true);
  await page.getByRole('tab', { name: home.tabs.trends }).click();
  await saveLoadedScreenshot(page, 'home-trends-empty');
});

test('following as a visitor', async ({ page, messages: { home } }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: home.tabs.following }).click();
  await page.getByText(home.following.visitor.title).waitFor();
  await saveLoadedScreenshot(page, 'home-following-visitor');
});
