import { onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ToastHost';
import { RootStack } from '@/features/shell/RootStack';
import { SyncProvider } from '@/features/sync/SyncProvider';
import { restoreSession, startSession, type CurrentUser } from '@/lib/auth/session';
import type { DeviceAdapters } from '@/lib/device/DeviceAdapters';
import { DeviceAdaptersContext } from '@/lib/device/DeviceAdaptersContext';
import type { Locale } from '@/lib/i18n/locales';
import { applyAccountLocale } from '@/lib/i18n/localeStore';

import { createFakeAdapters } from './fakeAdapters';

/** In fake time. Long enough for a debounce followed by one query retry. */
const ASYNC_QUERY_TIMEOUT_MS = 3_000;

configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });

type RouteComponent = () => ReactElement | null;

interface RenderOptions {
  /** The signed-in user. Omit for a visitor. */
  user?: CurrentUser;
  locale?: Locale;
  adapters?: Partial<DeviceAdapters>;
  /** Further routes by file name, such as `{ 'sheets/language': LanguageSheet }`. */
  routes?: Record<string, RouteComponent | { default: RouteComponent }>;
}

function TestLayout() {
  return (
    <GestureHandlerRootView>
      <SyncProvider>
        <RootStack />
        <ToastHost />
      </SyncProvider>
    </GestureHandlerRootView>
  );
}

/** Renders exactly `options.routes`, which must include a root layout, on fake timers. */
export async function renderRoutes(options: RenderOptions) {
  const adapters = { ...createFakeAdapters(), ...options.adapters };
  if (options.locale) {
    applyAccountLocale(options.locale);
  }
  if (options.user) {
    await restoreSession(adapters.secureStorage);
    await startSession({ token: 'test-token', user: options.user });
  }

  renderRouter(options.routes, {
    wrapper: ({ children }) => (
      <DeviceAdaptersContext value={adapters}>{children}</DeviceAdaptersContext>
    ),
  });
  await advanceTime(0);
  return { adapters };
}

/**
 * Renders `element` at `/` with the real router, session, cache and mutation queue, on fake timers.
 * Any path that is not in `routes` renders nothing; assert on it with `toHavePathname`.
 */
export function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const routes = {
    _layout: TestLayout,
    index: () => element,
    '[...path]': () => null,
    ...options.routes,
  };
  return renderRoutes({ ...options, routes });
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

export async function setIsOnline(isOnline: boolean): Promise<void> {
  await act(async () => onlineManager.setOnline(isOnline));
}
