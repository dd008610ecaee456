import { seedNearbyLocation } from '../support/appStorage';
import { expect, test } from '../support/fixtures';
import { enterCity } from '../support/nearby';
import { saveLoadedScreenshot } from '../support/saveScreenshot';
import { scrollToCenter } from '../support/scrollToCenter';

const PALMAS_COORDINATES = { lat: -10.17, lng: -48.33 };

test('nearby', async ({ page, context, messages: { nearby, common } }) => {
  test.slow();
  const getButton = (name: string | RegExp) => page.getByRole('button', { name }).first();
  const screening = getButton(/\d:\d\d/);

  await context.grantPermissions([]);
  await page.goto('/explore');
  await expect(page.getByRole('heading', { name: nearby.carousels.theaters })).toBeVisible();
  await saveLoadedScreenshot(page, 'nearby-explore');

  await getButton(nearby.tileHint).click();
  await expect(page.getByText(nearby.introTitle)).toBeVisible();
  await saveLoadedScreenshot(page, 'nearby-intro');

  await getButton(nearby.useLocation).click();
  await expect(page.getByText(nearby.positionFailures.denied)).toBeVisible();
  await saveLoadedScreenshot(page, 'nearby-denied');

  const cityField = page.getByRole('searchbox', { name: nearby.cityField });
  await cityField.fill('zzzz');
  await expect(page.getByText(nearby.noCityTitle)).toBeVisible();
  await saveLoadedScreenshot(page, 'nearby-no-city');

  await cityField.fill('sao');
  await expect(getButton(/São Paulo/)).toBeVisible();
  await saveLoadedScreenshot(page, 'nearby-suggestions');

  await getButton(/São Paulo/).click();
  // Late in the day, few of today's showtimes are left.
  await page.getByRole('checkbox', { name: nearby.tomorrow }).click();
  await expect(screening).toBeVisible();
  await saveLoadedScreenshot(page, 'nearby-theaters');

  await getButton(nearby.showMap).click();
  await expect(page.getByText(nearby.mapTitle)).toBeVisible();
  await saveLoadedScreenshot(page, 'nearby-map');

  await getButton(common.back).click();
  await page.getByRole('tab', { name: nearby.tabs.tv }).click();
  await expect(page.getByText('Canal Farol')).toBeVisible();
  await saveLoadedScreenshot(page, 'nearby-tv');

  await getButton(/São Paulo, /).click();
  await expect(cityField).toBeVisible();
  await saveLoadedScreenshot(page, 'nearby-change-city');

  await enterCity(page, nearby.cityField, 'Palmas');
  await expect(page.getByText(nearby.noListings.tv)).toBeVisible();
  await page.getByRole('tab', { name: nearby.tabs.theaters }).click();
  await expect(getButton(/Brasília/)).toBeVisible();
  await saveLoadedScreenshot(page, 'nearby-empty');

  await getButton(/Brasília/).click();
  await screening.click();
  await scrollToCenter(page.getByRole('heading', { name: nearby.titleSection }));
  await saveLoadedScreenshot(page, 'nearby-title');
});

test('nearby on a server without listings', async ({ page, context, messages: { nearby } }) => {
  await seedNearbyLocation(context, PALMAS_COORDINATES);
  await page.route('**/listings/coverage?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), nearestCityWithShowtimes: null },
    });
  });
  await page.goto('/nearby');
  await expect(page.getByText(nearby.noCoverageMessage)).toBeVisible();
  await saveLoadedScreenshot(page, 'nearby-no-coverage');
});
