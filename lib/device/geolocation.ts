import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Geolocation {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves to whether the position can be read. */
  requestPermission(): Promise<boolean>;
  /** May never settle when the phone has no signal. */
  readPosition(): Promise<Coordinates>;
  openSettings(): Promise<void>;
}

export const nativeGeolocation: Geolocation = {
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async readPosition() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  },
  openSettings: () => Linking.openSettings(),
};
