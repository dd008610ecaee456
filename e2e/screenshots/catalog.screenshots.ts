import { expect, test } from '../support/fixtures';
import { saveLoadedScreenshot, saveScreenshot } from '../support/saveScreenshot';
import { scrollToCenter } from '../support/scrollToCenter';
import { findTitle } from '../support/titles';
import { readBody } from '../support/users';

test('browse', async ({ page, messages }) => {
  await page.goto('/explore');
  await scrollToCenter(page.getByText(messages.explore.countries));
  await saveLoadedScreenshot(page, 'explore-sections');

  await page.getByRole('button', { name: messages.common.seeAll }).nth(1).click();
  await page.getByText('2002').first().waitFor();
  await saveLoadedScreenshot(page, 'browse');

  await page.getByRole('button', { name: messages.lists.filters.genre, exact: true }).click();
  await expect(page.getByText(messages.lists.filters.anyGenre)).toBeInViewport();
  await saveScreenshot(page, 'browse-genres');

  await page.goto('/browse?genre=telenovela&decade=1920&country=JP');
  await page.getByText(messages.explore.emptyTitle).waitFor();
  await saveScreenshot(page, 'browse-empty');
});

test('people', async ({ page, signInAsDemoUser, messages }) => {
  await signInAsDemoUser('member');
  const title = await findTitle('Pulp Fiction');
  await page.goto(`/titles/${title.id}`);
  await scrollToCenter(page.getByRole('heading', { name: messages.titles.crew }));
  await saveScreenshot(page, 'title-people');

  await page.goto(`/titles/${title.id}/credits`);
  await page.getByText(messages.people.castAndCrew).waitFor();
  await saveLoadedScreenshot(page, 'credits');

  await page
    .getByRole('button', { name: /Quentin Tarantino/ })
    .last()
    .click();
  await page.getByText(messages.people.filmography).waitFor();
  await saveScreenshot(page, 'person');
});

test('add a title', async ({ page, user, messages }) => {
  await page.goto('/explore');
  await page.getByRole('searchbox').fill('Toy Story Forever');
  await page.getByText(messages.search.emptyTitle).waitFor();
  await saveScreenshot(page, 'search-empty');

  await page.getByRole('button', { name: messages.addTitle.prompt }).click();
  await page.getByText(messages.addTitle.nearMatches).waitFor();
  await saveScreenshot(page, 'add-title-near-matches');

  await page.getByLabel(messages.addTitle.name, { exact: true }).fill('Ganga Bruta');
  await page.getByLabel(messages.addTitle.year, { exact: true }).fill('33');
  await page.getByRole('button', { name: messages.addTitle.submit }).click();
  await saveScreenshot(page, 'add-title-invalid');

  const title = await readBody(
    user.api.POST('/titles', { body: { name: 'Ganga Bruta', kind: 'movie', year: 1933 } }),
  );
  await page.goto(`/titles/${title.id}`);
  await page.getByText(messages.titles.details).waitFor();
  await saveScreenshot(page, 'title-unapproved');
});
