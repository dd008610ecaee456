import { randomUUID } from 'node:crypto';

import type { BrowserContext } from '@playwright/test';

import { API_URL_STORAGE_KEY, SECURE_STORAGE_KEY_PREFIX } from '@/dev/browser/storageKeys';
import type { Coordinates } from '@/lib/device/geolocation';

import { getServerUrl } from './servers';
import type { TestUser } from './users';

/** Writes `entries` before the next page load only, so that the app's changes survive a reload. */
async function seedLocalStorage(context: BrowserContext, entries: Record<string, string>) {
  await context.addInitScript(
    (seed) => {
      const isAppPage = window === window.top && location.origin === seed.origin;
      if (isAppPage && localStorage.getItem(seed.markerKey) === null) {
        Object.assign(localStorage, seed.entries, { [seed.markerKey]: 'applied' });
      }
    },
    {
      entries,
      origin: new URL(getServerUrl('E2E_APP_URL')).origin,
      markerKey: `e2e:${randomUUID()}`,
    },
  );
}

export async function seedApiUrl(context: BrowserContext): Promise<void> {
  await seedLocalStorage(context, { [API_URL_STORAGE_KEY]: getServerUrl('E2E_API_URL') });
}

/** Matches the storage format of `features/onboarding/onboardingStore.ts`. */
export async function seedCompletedWelcome(context: BrowserContext): Promise<void> {
  await seedLocalStorage(context, {
    'platea:onboarding': JSON.stringify({ state: { hasSeenWelcome: true }, version: 1 }),
  });
}

/** Matches the storage format of `lib/auth/session.ts`. */
export async function seedSession(context: BrowserContext, testUser: TestUser): Promise<void> {
  const { api, token, ...user } = testUser;
  await seedLocalStorage(context, {
    'platea:installation:v1': randomUUID(),
    'platea:user:v1': JSON.stringify(user),
    [`${SECURE_STORAGE_KEY_PREFIX}platea.token.v1`]: token,
  });
}

/** Matches the storage format of `features/nearby/locationStore.ts`. */
export async function seedNearbyLocation(context: BrowserContext, location: Coordinates) {
  await seedLocalStorage(context, {
    'platea:nearbyLocation': JSON.stringify({ state: { location }, version: 1 }),
  });
}
