import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import * as enUS from '@/locales/en-US';
import * as es419 from '@/locales/es-419';
import * as ptBR from '@/locales/pt-BR';
import type { Translation } from '@/locales/Translation';

import { seedApiUrl, seedCompletedWelcome, seedSession } from './appStorage';
import { getDemoUser, type DemoLogin } from './demoUsers';
import { collectPageErrors } from './pageErrors';
import { getServerUrl } from './servers';
import { createUser, type TestUser } from './users';

export { expect };

const MESSAGES = { 'en-US': enUS, 'es-419': es419, 'pt-BR': ptBR };

export interface AppOptions {
  /** Shows the welcome screen at `/`. */
  isFreshInstall: boolean;
  safeAreaInsets: { top: number; bottom: number };
}

interface AppFixtures {
  appLocale: TestUser['locale'];
  /** The app's text in the test's locale. */
  messages: Translation<typeof enUS>;
  /** A new user with empty lists. Naming this fixture signs `page` in. */
  user: TestUser;
  /** Signs `page` in as a demo account. Tests share these accounts and must not change them. */
  signInAsDemoUser: (login: DemoLogin) => Promise<TestUser>;
  /** Returns a page with its own storage, signed in as `user` if given. */
  openSecondDevice: (user?: TestUser) => Promise<Page>;
}

/** The app follows the account's locale, which a shared account cannot hold for every test. */
async function overrideAccountLocale(context: BrowserContext, locale: string): Promise<void> {
  await context.route(`${getServerUrl('E2E_API_URL')}/me`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), locale } });
  });
}

export const test = baseTest.extend<AppOptions & AppFixtures>({
  isFreshInstall: [false, { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  baseURL: ({ baseURL }, provide) => provide(baseURL ?? getServerUrl('E2E_APP_URL')),
  appLocale: ({ locale }, provide) =>
    provide(locale === 'es-419' || locale === 'pt-BR' ? locale : 'en-US'),
  messages: ({ appLocale }, provide) => provide(MESSAGES[appLocale]),

  context: async ({ context, isFreshInstall }, provide) => {
    const pageErrors = collectPageErrors(context);
    await seedApiUrl(context);
    if (!isFreshInstall) {
      await seedCompletedWelcome(context);
    }
    await provide(context);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    expect(pageErrors).toEqual([]);
  },

  page: async ({ page, safeAreaInsets }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provide(page);
  },

  user: async ({ context, appLocale }, provide) => {
    const user = await createUser({ locale: appLocale });
    await seedSession(context, user);
    await provide(user);
  },

  signInAsDemoUser: ({ context, appLocale }, provide) =>
    provide(async (login) => {
      const user = { ...getDemoUser(login), locale: appLocale };
      await overrideAccountLocale(context, appLocale);
      await seedSession(context, user);
      return user;
    }),

  openSecondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(async (user) => {
      await seedApiUrl(context);
      await seedCompletedWelcome(context);
      if (user) {
        await seedSession(context, user);
      }
      return context.newPage();
    });
    await context.close();
  },
});
