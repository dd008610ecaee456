import { expect, test } from './support/fixtures';
import { enterCity } from './support/nearby';

test('lists the theaters of a typed city after location is denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/nearby');
  await page.getByRole('button', { name: 'Use my location' }).click();

  await page.getByRole('searchbox', { name: 'Enter your city' }).fill('sao paulo');
  await page.getByRole('button', { name: 'São Paulo São Paulo · Brazil' }).click();

  await expect(page.getByRole('button', { name: 'São Paulo, Brazil' })).toBeVisible();
  await expect(page.getByRole('heading', { name: /^(Cine|Sala|Espaço)/ }).first()).toBeVisible();
});

test('lists the theaters around a granted position', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 4.6112, longitude: -74.0833 });
  await page.goto('/nearby');

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByRole('button', { name: 'Bogotá, Colombia' })).toBeVisible();
  await expect(page.getByRole('heading', { name: /^(Cine|Sala)/ }).first()).toBeVisible();
});

test('remembers the city after a restart', async ({ page }) => {
  await page.goto('/nearby');
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await enterCity(page, 'Enter your city', 'CDMX');
  const cityButton = page.getByRole('button', { name: 'Mexico City, Mexico' });
  await expect(cityButton).toBeVisible();

  await page.reload();

  await expect(cityButton).toBeVisible();
});
