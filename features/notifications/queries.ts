import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { refetchQueries } from '@/lib/realtime/refetchQueries';

// Both queries are always stale, so that returning to the app pulls them when the socket is down.
export const notificationsQueryOptions = {
  ...createPagedQueryOptions(['notifications', 'list'], (cursor, signal) =>
    unwrapResponse(api.GET('/notifications', { params: { query: { cursor } }, signal })),
  ),
  staleTime: 0,
};

const unreadCountQueryOptions = queryOptions({
  queryKey: ['notifications', 'unreadCount'],
  queryFn: ({ signal }) => unwrapResponse(api.GET('/notifications/unread-count', { signal })),
  staleTime: 0,
});

export const preferencesQueryOptions = queryOptions({
  queryKey: ['notificationPreferences'],
  queryFn: ({ signal }) => unwrapResponse(api.GET('/me/notification-preferences', { signal })),
});

export function useUnreadCount(): number {
  const isSignedIn = useCurrentUser() !== null;
  const { data } = useQuery({ ...unreadCountQueryOptions, enabled: isSignedIn });
  return isSignedIn && data ? data.unreadCount : 0;
}

export function refetchNotifications(): void {
  void refetchQueries(['notifications']);
}
