import { router } from 'expo-router';
import { useEffect } from 'react';

import { api, unwrapResponse } from '@/lib/api/client';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { sessionStore } from '@/lib/auth/session';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { useSocket } from '@/lib/realtime/socket';

import { refetchNotifications, useUnreadCount } from './queries';
import { usePushPermission } from './usePushPermission';

function logPushError(error: unknown): void {
  console.warn('failed to update the push state of this device', error);
}

function useLiveNotifications(): void {
  const socket = useSocket();

  useEffect(() => {
    socket?.on('notification:new', refetchNotifications).on('connect', refetchNotifications);
    return () => {
      socket?.off('notification:new', refetchNotifications).off('connect', refetchNotifications);
    };
  }, [socket]);
}

function usePushMessages(): void {
  const { push } = useDeviceAdapters();
  const isGranted = usePushPermission().permission === 'granted';
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();
  const unreadCount = useUnreadCount();

  useEffect(() => push.watchTaps((path) => router.navigate(path)), [push]);

  useEffect(() => {
    if (!isGranted || !userId || !isOnline) return;
    return push.watchToken((body) => {
      unwrapResponse(api.PUT('/me/push-token', { body })).catch(logPushError);
    });
  }, [push, isGranted, userId, isOnline]);

  useEffect(() => {
    if (!isGranted) return;
    // An offline sign-out never reaches the server, which would keep sending to this device.
    return sessionStore.subscribe(({ user }, { user: previousUser }) => {
      if (previousUser && !user) push.unregisterDevice().catch(logPushError);
    });
  }, [push, isGranted]);

  useEffect(() => {
    if (isGranted) push.setBadgeCount(unreadCount).catch(logPushError);
  }, [push, isGranted, unreadCount]);
}

/** Keeps notifications, the device's push token and the app icon's badge current. Mount it once. */
export function useNotificationEffects(): void {
  useLiveNotifications();
  usePushMessages();
}
