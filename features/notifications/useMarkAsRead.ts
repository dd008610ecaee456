import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { api, unwrapResponse } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { useIsOnline } from '@/lib/api/useIsOnline';

import { refetchNotifications } from './queries';

/**
 * Marks `notifications` as read while the screen has focus. Returns the ids of those that were
 * unread at any time since it mounted, so that they stay highlighted for this visit.
 */
export function useMarkAsRead(notifications: Schemas['Notification'][]): ReadonlySet<string> {
  const isOnline = useIsOnline();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const { mutate: markReadUntil } = useMutation({
    mutationFn: (until: string) =>
      unwrapResponse(api.POST('/notifications/read', { body: { until } })),
    onSuccess: refetchNotifications,
  });
  const unreadNotifications = notifications.filter(({ isRead }) => !isRead);
  const latestUnreadAt = unreadNotifications[0]?.updatedAt;

  if (unreadNotifications.some(({ id }) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadNotifications.map(({ id }) => id)]));
  }

  useFocusEffect(
    useCallback(() => {
      if (latestUnreadAt && isOnline) markReadUntil(latestUnreadAt);
    }, [latestUnreadAt, isOnline, markReadUntil]),
  );

  return newIds;
}
