/** In display order. `routeName` is a file or directory name in app/(tabs)/. */
export const TABS = [
  { routeName: 'index', labelKey: 'navigation.tabs.home', icon: 'home' },
  { routeName: 'explore', labelKey: 'navigation.tabs.explore', icon: 'search' },
  { routeName: 'lists', labelKey: 'navigation.tabs.lists', icon: 'albums' },
  { routeName: 'communities', labelKey: 'navigation.tabs.communities', icon: 'people' },
  { routeName: 'profile', labelKey: 'navigation.tabs.profile', icon: 'person' },
] as const;
