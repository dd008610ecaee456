import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '@/lib/api/types';
import type { Coordinates } from '@/lib/device/geolocation';

/** In the form of the API's query parameters. */
export type NearbyLocation = Coordinates | { city: string };

interface LocationState {
  location: NearbyLocation | null;
  isRestored: boolean;
}

export const useLocationStore = create<LocationState>()(
  persist((): LocationState => ({ location: null, isRestored: false }), {
    name: 'platea:nearbyLocation',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ location }) => ({ location }),
    onRehydrateStorage: () => markRestored,
  }),
);

function markRestored(): void {
  useLocationStore.setState({ isRestored: true });
}

export function saveLocation(location: NearbyLocation): void {
  useLocationStore.setState({ location });
}

export function getCityLocation(city: Schemas['City']): NearbyLocation {
  return { city: String(city.id) };
}
