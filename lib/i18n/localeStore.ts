import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDeviceLocale, type Locale } from './locales';

interface LocaleState {
  /** Null until the user or their account selects a locale; the device's applies until then. */
  selectedLocale: Locale | null;
  /** True while a selection made on this device has not been saved to the account. */
  isSyncPending: boolean;
}

const deviceLocale = getDeviceLocale();

export const useLocaleStore = create<LocaleState>()(
  persist((): LocaleState => ({ selectedLocale: null, isSyncPending: false }), {
    name: 'platea:locale',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function selectLocale(state: LocaleState): Locale {
  return state.selectedLocale ?? deviceLocale;
}

export async function restoreLocale(): Promise<void> {
  await useLocaleStore.persist.rehydrate();
}

export function useLocale(): Locale {
  return useLocaleStore(selectLocale);
}

export function getLocale(): Locale {
  return selectLocale(useLocaleStore.getState());
}

/** Applies a locale that the user selected on this device. */
export function setLocale(locale: Locale): void {
  useLocaleStore.setState({ selectedLocale: locale, isSyncPending: true });
}

/** Applies the locale that is stored in the user's account. */
export function applyAccountLocale(locale: Locale): void {
  useLocaleStore.setState({ selectedLocale: locale, isSyncPending: false });
}
