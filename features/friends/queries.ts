import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import type { AddressBook } from '@/lib/device/addressBook';

import { matchContacts } from './matchContacts';

export const discoverySettingsQueryOptions = queryOptions({
  queryKey: ['friends', 'discovery'],
  queryFn: ({ signal }) => unwrapResponse(api.GET('/me/discovery', { signal })),
});

export async function saveDiscoverySettings(changes: Schemas['DiscoveryChanges']): Promise<void> {
  const { queryKey } = discoverySettingsQueryOptions;
  const settings = await unwrapResponse(api.PUT('/me/discovery', { body: changes }));
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, settings);
}

/**
 * Runs only on `refetch`, because each run may prompt for permission and spends the daily limit.
 * The result stays in memory and is never written to storage.
 */
export function getContactMatchQueryOptions(addressBook: AddressBook) {
  return queryOptions({
    queryKey: ['friends', 'matches'],
    queryFn: () => matchContacts(addressBook),
    enabled: false,
    retry: false,
    networkMode: 'always',
    meta: { persistence: 'none' },
  });
}
