import AsyncStorage from '@react-native-async-storage/async-storage';
import { router, type Href } from 'expo-router';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { getCurrentUser } from '@/lib/auth/session';

interface OnboardingState {
  hasSeenWelcome: boolean;
  /** Not persisted, so a postponed profile step is offered again at the next launch. */
  hasExitedOnboarding: boolean;
}

export const onboardingStore = createStore<OnboardingState>()(
  persist((): OnboardingState => ({ hasSeenWelcome: false, hasExitedOnboarding: false }), {
    name: 'platea:onboarding',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ hasSeenWelcome }) => ({ hasSeenWelcome }),
    skipHydration: true,
  }),
);

export async function restoreOnboardingState(): Promise<void> {
  await onboardingStore.persist.rehydrate();
}

/** Returns the onboarding screen that precedes Home at launch, if any. */
export function getOnboardingHref(): Href | null {
  const { hasSeenWelcome, hasExitedOnboarding } = onboardingStore.getState();
  const user = getCurrentUser();
  if (!user) {
    return hasSeenWelcome ? null : '/welcome';
  }
  return user.isOnboarded || hasExitedOnboarding ? null : '/onboarding/profile';
}

export function exitOnboarding(): void {
  onboardingStore.setState({ hasSeenWelcome: true, hasExitedOnboarding: true });
  router.dismissTo('/');
}
