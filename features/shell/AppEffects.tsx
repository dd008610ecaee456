import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAccountLocaleSync } from '@/features/settings/useAccountLocaleSync';

/** Runs the hooks that last as long as the app. Mounts after the session is restored. */
export function AppEffects() {
  useEffect(() => hideSplashScreen(), []);
  useAccountLocaleSync();

  return null;
}
