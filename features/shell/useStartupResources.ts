import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { restoreOnboardingState } from '@/features/onboarding/onboardingStore';
import { restoreLocale } from '@/lib/i18n/localeStore';
import { FONT_SOURCES } from '@/lib/theme/fonts';

/** Loads the fonts and stored preferences. After a font error, the system font is used. */
export function useStartupResources(): { isLoaded: boolean } {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [arePreferencesRestored, setArePreferencesRestored] = useState(false);

  useEffect(() => {
    void Promise.all([restoreLocale(), restoreOnboardingState()]).then(() =>
      setArePreferencesRestored(true),
    );
  }, []);

  return { isLoaded: arePreferencesRestored && (areFontsLoaded || fontError !== null) };
}
