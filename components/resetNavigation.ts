import { router, type Href } from 'expo-router';

/** Makes `href` the only route, so that Back cannot return to a finished flow. */
export function resetNavigation(href: Href): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.replace(href);
}
