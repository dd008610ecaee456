import { nativeGeolocation, type Geolocation } from '@/lib/device/geolocation';

/** expo-location runs in a browser; only the system settings are missing there. */
export const browserGeolocation: Geolocation = {
  ...nativeGeolocation,
  openSettings: async () => window.alert('A phone opens its settings here.'),
};
