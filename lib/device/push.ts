import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Schemas } from '@/lib/api/types';
import { translate } from '@/lib/i18n/translate';

/** The channel that the server names in each FCM message. */
const ANDROID_CHANNEL_ID = 'activity';

export type PushPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Reports the device token now and whenever it changes. Returns the function that stops it. */
  watchToken(onToken: (token: Schemas['PushToken']) => void): () => void;
  /** Reports the route of each tapped message, including one that launched the app. */
  watchTaps(onTap: (path: string) => void): () => void;
  setBadgeCount(count: number): Promise<void>;
  /** Invalidates the device token and removes the messages already delivered. */
  unregisterDevice(): Promise<void>;
}

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: translate('notifications.settings.activity'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const nativePush: Push = {
  async getPermission() {
    // A token issued to Expo Go cannot be used with this app's credentials.
    if (isRunningInExpoGo()) return 'unsupported';
    return toPushPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await createAndroidChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  watchToken(onToken) {
    function reportToken({ type, data }: Notifications.DevicePushToken) {
      if (type === 'ios' || type === 'android') onToken({ platform: type, token: data });
    }

    createAndroidChannel()
      .then(Notifications.getDevicePushTokenAsync)
      .then(reportToken)
      .catch((error: unknown) => console.warn('failed to get the device push token', error));
    const subscription = Notifications.addPushTokenListener(reportToken);
    return () => subscription.remove();
  },

  watchTaps(onTap) {
    function reportTap(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      onTap(path);
    }

    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  async setBadgeCount(count) {
    await Notifications.setBadgeCountAsync(count);
  },

  async unregisterDevice() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
