import { useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { transientQueryOptions } from '@/lib/api/queryClient';
import { getCurrentUser, updateCurrentUser, type CurrentUser } from '@/lib/auth/session';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

async function refreshCurrentUser(signal: AbortSignal): Promise<CurrentUser> {
  const userBeforeRequest = getCurrentUser();
  const user = await unwrapResponse(api.GET('/me', { signal }));
  // A profile change that was saved during the request is newer than this response.
  if (getCurrentUser() === userBeforeRequest) await updateCurrentUser(user);
  return user;
}

/** Refreshes the stored user on launch, foreground and reconnect. */
export function useCurrentUserRefresh(): void {
  useQuery({
    ...transientQueryOptions,
    queryKey: ['currentUser'],
    queryFn: ({ signal }) => refreshCurrentUser(signal),
    enabled: useCurrentUser() !== null,
    notifyOnChangeProps: [],
  });
}
