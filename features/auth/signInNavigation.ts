import { router } from 'expo-router';

import { resetNavigation } from '@/components/resetNavigation';
import { takePendingAction } from '@/lib/auth/requireSignIn';
import type { CurrentUser } from '@/lib/auth/session';

/** The email screen and the code screen. */
const SIGN_IN_SCREEN_COUNT = 2;

/** `prompt` returns to the screen below the sign-in sheet; `welcome` continues to Home. */
export type SignInOrigin = 'prompt' | 'welcome';

function returnToPromptingScreen(user: CurrentUser): void {
  const pendingAction = takePendingAction();
  router.dismiss(SIGN_IN_SCREEN_COUNT);
  if (pendingAction) {
    // A new user's onboarding waits for the next launch or the Profile tab.
    pendingAction(user);
  } else if (!user.isOnboarded) {
    router.push('/onboarding/profile');
  }
}

export function navigateAfterSignIn(user: CurrentUser, origin: SignInOrigin = 'welcome'): void {
  if (origin === 'prompt') {
    returnToPromptingScreen(user);
    return;
  }
  resetNavigation(user.isOnboarded ? '/' : '/onboarding/profile');
}
