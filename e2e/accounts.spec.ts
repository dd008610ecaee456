import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { signInWithEmail } from './support/signIn';
import { findTitle } from './support/titles';
import { createUniqueEmail, createUniqueHandle, createUser, readBody } from './support/users';

async function pressRateAsVisitor(page: Page): Promise<void> {
  const title = await findTitle('Coco');
  await page.goto(`/titles/${title.id}`);
  await page.getByRole('button', { name: 'Rate', exact: true }).click();
}

test.describe('on a fresh install', () => {
  test.use({ isFreshInstall: true });

  test('a new member has only the two empty system lists', async ({ page }) => {
    await page.goto('/');
    await signInWithEmail(page, createUniqueEmail());
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Ana Souza');
    await page.getByRole('textbox', { name: 'Username' }).fill(createUniqueHandle());
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: 'Skip' }).click();

    await page.getByRole('tab', { name: 'Lists' }).click();

    await expect(page.getByRole('button', { name: /, (No|\d+) titles?/ })).toHaveText([
      /Watched.*No titles/,
      /Want to Watch.*No titles/,
    ]);
  });

  test('a returning member goes from the code to Home', async ({ page }) => {
    const { email } = await createUser();
    await page.goto('/');

    await signInWithEmail(page, email);

    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });

  test('a visitor who skipped the welcome screen does not see it again', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Browse without an account' }).click();
    await page.waitForURL('/');

    await page.reload();

    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });

  test('Back leads from a deep link to Home', async ({ page }) => {
    const title = await findTitle('Coco');
    await page.goto(`/titles/${title.id}`);

    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });
});

test('a visitor who taps Rate gets the rating sheet after signing up', async ({ page }) => {
  await pressRateAsVisitor(page);

  await signInWithEmail(page, createUniqueEmail());

  await expect(page.getByTestId('sheet').getByRole('slider')).toBeInViewport();
});

test('a dismissed prompt does not resume its action after a later sign-in', async ({ page }) => {
  const { email, handle } = await createUser();
  await pressRateAsVisitor(page);
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();

  await signInWithEmail(page, email);

  await expect(page.getByText(`@${handle}`)).toBeVisible();
  await expect(page).toHaveURL('/profile');
});

test('a revoked token opens the sign-in prompt', async ({ page, user }) => {
  await user.api.POST('/auth/logout');

  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Sign in to continue' })).toBeVisible();
});

test('five ratings in the taste picker are saved to Watched', async ({ page, user }) => {
  const { items: titles } = await readBody(user.api.GET('/starter-titles'));
  await page.goto('/onboarding/taste');

  for (const title of titles.slice(0, 5)) {
    await page.getByRole('button', { name: title.name, exact: true }).click();
    await expect(page.getByRole('slider')).toBeInViewport();
    await page.getByRole('slider').click();
    await expect(page.getByRole('slider')).toBeHidden();
  }
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Lists' }).click();

  await expect(page.getByRole('button', { name: 'Watched, 5 titles' })).toBeVisible();
});

test('signing out revokes the token', async ({ page, user }) => {
  await page.goto('/sheets/sign-out');

  await page.getByTestId('sheet').getByRole('button', { name: 'Sign out' }).click();

  await expect(() => expect(user.api.GET('/me')).rejects.toThrow('unauthenticated')).toPass();
});
