import type { Page, Route } from '@playwright/test';

import { seedNearbyLocation } from '../support/appStorage';
import { getDemoUser } from '../support/demoUsers';
import { test } from '../support/fixtures';
import { blockApi } from '../support/offline';
import { saveLoadedScreenshot, saveScreenshot } from '../support/saveScreenshot';
import { getServerUrl } from '../support/servers';
import { findTitle } from '../support/titles';
import { createApiClient, readBody } from '../support/users';

const TEST_TIMEOUT_MS = 600_000;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
/** These keep answering, so that the app stays online and signed in. */
const SESSION_PATHS = ['/health', '/me'];

/** Every route that loads data, by screenshot name. `loadRouteIds` supplies each `:parameter`. */
const ROUTES = Object.entries({
  home: '/',
  explore: '/explore',
  lists: '/lists',
  watched: '/lists/watched',
  watchlist: '/lists/watchlist',
  radar: '/lists/radar',
  'radar-genre': '/lists/radar/drama',
  communities: '/communities',
  'own-profile': '/profile',
  browse: '/browse',
  title: '/titles/:title',
  'title-credits': '/titles/:title/credits',
  'title-reviews': '/titles/:title/reviews',
  'title-trailer': '/titles/:title/trailer',
  'rating-sheet': '/sheets/rate/:title',
  'add-to-list': '/sheets/add-to-list/:title',
  person: '/people/:person',
  nearby: '/nearby',
  'nearby-tv': '/nearby?tab=tv',
  'nearby-map': '/nearby/map',
  quizzes: '/quizzes',
  quiz: '/quizzes/:quiz',
  'quiz-attempt': '/quizzes/attempts/:private',
  list: '/lists/:list',
  review: '/reviews/:review',
  'review-editor': '/titles/:title/review',
  comments: '/comments/:article',
  articles: '/articles',
  article: '/articles/:article',
  'my-articles': '/my-articles',
  'article-editor': '/write/:private',
  'article-preview': '/write/:private/preview',
  'article-publish': '/write/:private/publish',
  video: '/videos/:video',
  community: '/communities/:community',
  'community-editor': '/communities/:community/edit',
  'community-members': '/communities/:community/members',
  'community-transfer': '/communities/:community/transfer',
  'post-editor': '/communities/:community/post',
  post: '/posts/:post',
  profile: '/users/:user',
  followers: '/users/:user/followers',
  'find-friends': '/find-friends',
  notifications: '/notifications',
  'notification-settings': '/settings/notifications',
  'privacy-settings': '/settings/privacy',
  'blocked-users': '/settings/blocked',
  'taste-picker': '/onboarding/taste',
  imports: '/import',
  import: '/import/:private',
  'import-diary': '/import/:private/diary',
  'import-matches': '/import/:private/matches',
  'import-notices': '/import/:private/notices',
  moderation: '/moderation',
  'moderation-case': '/moderation/:private',
});

/** Routes that load nothing, but differ for a visitor. */
const ACCOUNT_ROUTES = Object.entries({
  'new-community': '/communities/new',
  'new-list': '/lists/new',
  'new-video': '/videos/new',
  'profile-editor': '/settings/profile',
  'delete-account': '/settings/delete-account',
  export: '/export',
});

async function readFirstId(request: Promise<{ data?: { items: { id: string }[] } }>) {
  const [firstItem] = (await readBody(request)).items;
  if (!firstItem) {
    throw new Error('The response has no items');
  }
  return firstItem.id;
}

/** Ids of public demo content. No state here loads a `private` record, so none has to exist. */
async function loadRouteIds(): Promise<Record<string, string>> {
  const api = createApiClient();
  const { id: titleId } = await findTitle('Cidade de Deus');
  const communityId = await readFirstId(api.GET('/communities'));
  const nameSearch = { params: { query: { query: 'mar' } } };
  return {
    private: UNKNOWN_ID,
    title: titleId,
    person: await readFirstId(api.GET('/people', nameSearch)),
    user: getDemoUser('member').id,
    quiz: await readFirstId(api.GET('/quizzes')),
    list: await readFirstId(api.GET('/public-lists')),
    review: await readFirstId(
      api.GET('/titles/{id}/reviews', { params: { path: { id: titleId } } }),
    ),
    article: await readFirstId(api.GET('/articles')),
    video: await readFirstId(api.GET('/videos')),
    community: communityId,
    post: await readFirstId(
      api.GET('/communities/{id}/posts', { params: { path: { id: communityId } } }),
    ),
  };
}

async function interceptApi(page: Page, handleRoute: (route: Route) => unknown): Promise<void> {
  const apiOrigin = new URL(getServerUrl('E2E_API_URL')).origin;
  await page.route(
    ({ origin, pathname }) => origin === apiOrigin && !SESSION_PATHS.includes(pathname),
    handleRoute,
  );
}

/** Runs in the page. Opens `path` without a page load, and resolves once it is painted. */
async function navigateInPage(path: string): Promise<void> {
  const idleTimeoutMs = 1000;
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
  // The router writes its own history state once it has rendered the screen.
  while (history.state === null) await new Promise(requestAnimationFrame);
  // A list renders its content only after it has been measured.
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: idleTimeoutMs }));
}

async function saveRouteScreenshots(page: Page, stateName: string, routes = ROUTES) {
  const saveRouteScreenshot = stateName === 'loading' ? saveScreenshot : saveLoadedScreenshot;
  const routeIds = await loadRouteIds();
  await seedNearbyLocation(page.context(), { lat: 19.43, lng: -99.13 });
  await page.goto('/legal/terms');
  await page.getByRole('heading').first().waitFor();

  for (const [routeName, pathPattern] of routes) {
    const path = pathPattern.replace(/:(\w+)/, (parameter, name) => routeIds[name] ?? parameter);
    await page.evaluate(navigateInPage, path);
    await saveRouteScreenshot(page, `states/${stateName}-${routeName}`);
  }
}

test.describe.configure({ timeout: TEST_TIMEOUT_MS });

test('the API stalls', async ({ page, signInAsDemoUser }) => {
  await signInAsDemoUser('staff');
  await interceptApi(page, () => undefined);
  await saveRouteScreenshots(page, 'loading');
});

test('the API answers 500', async ({ page, signInAsDemoUser }) => {
  await signInAsDemoUser('staff');
  await interceptApi(page, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await saveRouteScreenshots(page, 'error');
});

test('offline with an empty cache', async ({ page, signInAsDemoUser }) => {
  await signInAsDemoUser('staff');
  await blockApi(page);
  await saveRouteScreenshots(page, 'offline');
});

test('the API answers 404', async ({ page, signInAsDemoUser }) => {
  await signInAsDemoUser('staff');
  await interceptApi(page, (route) => route.fulfill({ status: 404, json: { code: 'not_found' } }));
  const routesWithId = ROUTES.filter(([, pathPattern]) => pathPattern.includes(':'));
  await saveRouteScreenshots(page, 'unavailable', routesWithId);
});

test('a visitor', async ({ page }) => {
  await saveRouteScreenshots(page, 'visitor', [...ROUTES, ...ACCOUNT_ROUTES]);
});
