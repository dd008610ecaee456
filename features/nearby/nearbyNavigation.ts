import { router } from 'expo-router';

export const NEARBY_TABS = ['theaters', 'tv'] as const;
export type NearbyTab = (typeof NEARBY_TABS)[number];

export function openNearbyScreen(tab: NearbyTab): void {
  router.push({ pathname: '/nearby', params: { tab } });
}
