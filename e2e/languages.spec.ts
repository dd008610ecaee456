import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { readBody } from './support/users';

async function selectPortuguese(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Português' }).click();
  await expect(page.getByTestId('sheet')).toBeHidden();
  await page.getByRole('button', { name: 'Voltar', exact: true }).click();
}

test('switching to Portuguese translates navigation and buttons', async ({ page }) => {
  await page.goto('/');

  await selectPortuguese(page);

  await expect(page.getByRole('tab', { name: 'Perfil', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Entrar' })).toBeVisible();
});

test('the language switches offline', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await context.setOffline(true);

  await selectPortuguese(page);

  await expect(page.getByRole('tab', { name: 'Início' })).toBeVisible();
});

test('the selected language survives a restart', async ({ page }) => {
  await page.goto('/');
  await selectPortuguese(page);

  await page.goto('/');

  await expect(page.getByRole('tab', { name: 'Início' })).toBeVisible();
});

test('an open search keeps its text and shows titles in the new language', async ({ page }) => {
  await page.goto('/explore');
  await page.getByRole('searchbox').fill('the godfather');

  await selectPortuguese(page);
  await page.getByRole('tab', { name: 'Explorar' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('the godfather');
  await expect(page.getByText('O Poderoso Chefão', { exact: true })).toBeVisible();
});

test('the language follows the account to another device', async ({
  page,
  user,
  openSecondDevice,
}) => {
  await page.goto('/');
  await selectPortuguese(page);
  await expect.poll(() => readBody(user.api.GET('/me'))).toMatchObject({ locale: 'pt-BR' });

  const secondPage = await openSecondDevice(user);
  await secondPage.goto('/');

  await expect(secondPage.getByRole('tab', { name: 'Início' })).toBeVisible();
});

test.describe('on a device set to Argentine Spanish', () => {
  test.use({ locale: 'es-AR', isFreshInstall: true });

  test('the first launch is in Spanish', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByRole('button', { name: 'Continuar con correo' })).toBeVisible();
  });
});
