import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateAccount } from '@/features/auth/account';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import type { Locale } from '@/lib/i18n/locales';
import { applyAccountLocale, getLocale, useLocale, useLocaleStore } from '@/lib/i18n/localeStore';

/**
 * Saves a locale selected on this device to the account, and otherwise follows the account's.
 * A failed save stays pending until the next reconnect or launch.
 */
export function useAccountLocaleSync(): void {
  const user = useCurrentUser();
  const userId = user?.id;
  const accountLocale = user?.locale;
  const locale = useLocale();
  const isSyncPending = useLocaleStore((state) => state.isSyncPending);
  const isOnline = useIsOnline();

  const { mutate: saveLocale } = useMutation({
    mutationFn: (selectedLocale: Locale) => updateAccount({ locale: selectedLocale }),
    // Mutations of one scope run in series, so the last selection is the last one written.
    scope: { id: 'account-locale' },
    onSuccess: (_data, savedLocale) => {
      if (savedLocale === getLocale()) {
        applyAccountLocale(savedLocale);
      }
    },
  });

  useEffect(() => {
    if (userId && isSyncPending && isOnline) {
      saveLocale(locale);
    }
  }, [userId, isSyncPending, isOnline, locale, saveLocale]);

  useEffect(() => {
    if (accountLocale && !isSyncPending) {
      applyAccountLocale(accountLocale);
    }
  }, [accountLocale, isSyncPending]);
}
