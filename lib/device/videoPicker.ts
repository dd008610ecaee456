import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { LIMITS } from '@/lib/api/generated/limits';

export interface PickedVideo {
  uri: string;
  /** Null when the platform cannot read it. */
  durationMs: number | null;
}

/** `pickVideo` and `recordVideo` resolve to null when the user cancels. */
export interface VideoPicker {
  pickVideo(): Promise<PickedVideo | null>;
  recordVideo(): Promise<PickedVideo | null>;
  requestCameraPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
}

function getPickedVideo({ assets }: ImagePickerResult): PickedVideo | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, durationMs: asset.duration || null } : null;
}

export const nativeVideoPicker: VideoPicker = {
  pickVideo: () =>
    launchImageLibraryAsync({ mediaTypes: ['videos'], shouldDownloadFromNetwork: true }).then(
      getPickedVideo,
    ),
  recordVideo: () =>
    launchCameraAsync({
      mediaTypes: ['videos'],
      videoMaxDuration: LIMITS.video.maxDurationSeconds,
    }).then(getPickedVideo),
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};
