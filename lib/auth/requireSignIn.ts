import { router } from 'expo-router';

import { getCurrentUser, type CurrentUser } from './session';

type MemberAction = (user: CurrentUser) => void;

let pendingAction: MemberAction | undefined;

export function openSignInPrompt(): void {
  // Unlike `push`, `navigate` adds no second prompt when one is already on top.
  router.navigate('/sheets/sign-in');
}

/** Runs `action` now for a member. For a visitor, opens the prompt and runs it after sign-in. */
export function requireSignIn(action: MemberAction): void {
  const user = getCurrentUser();
  if (user) {
    action(user);
    return;
  }
  pendingAction = action;
  openSignInPrompt();
}

/**
 * Removes and returns the action that opened the prompt. The prompt runs it after a sign-in and
 * drops it when dismissed.
 */
export function takePendingAction(): MemberAction | undefined {
  const action = pendingAction;
  pendingAction = undefined;
  return action;
}
