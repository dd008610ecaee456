import { router } from 'expo-router';

/** Pops the current route, or replaces it with Home when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
