import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useExportCleanup } from '@/features/exports/useExportCleanup';
import { useImportRefresh } from '@/features/imports/useImportRefresh';
import { useNotificationEffects } from '@/features/notifications/useNotificationEffects';
import { useRecentSearchesCleanup } from '@/features/search/recentSearches';
import { useAccountLocaleSync } from '@/features/settings/useAccountLocaleSync';
import { useSocketConnection } from '@/lib/realtime/useSocketConnection';

/** Runs the hooks that last as long as the app. Mounts after the session is restored. */
export function AppEffects() {
  useEffect(() => hideSplashScreen(), []);
  useAccountLocaleSync();
  useSocketConnection();
  useImportRefresh();
  useExportCleanup();
  useNotificationEffects();
  useRecentSearchesCleanup();

  return null;
}
