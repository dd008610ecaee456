import { useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/components/useDebouncedValue';
import { api, unwrapResponse } from '@/lib/api/client';
import { transientQueryOptions } from '@/lib/api/queryClient';

import { isValidHandle } from './handles';

const CHECK_DEBOUNCE_MS = 300;

/** `unknown` means that the check failed. Saving is allowed, and the server then decides. */
export type HandleStatus = 'unchanged' | 'invalid' | 'checking' | 'available' | 'taken' | 'unknown';

export function useHandleStatus(handle: string, savedHandle?: string): HandleStatus {
  const debouncedHandle = useDebouncedValue(handle, CHECK_DEBOUNCE_MS);
  const { data, isLoading } = useQuery({
    ...transientQueryOptions,
    queryKey: ['handles', debouncedHandle],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/handles/{handle}', { params: { path: { handle: debouncedHandle } }, signal }),
      ),
    enabled: debouncedHandle !== savedHandle && isValidHandle(debouncedHandle),
    staleTime: 0,
  });

  if (handle === savedHandle) {
    return 'unchanged';
  }
  if (!isValidHandle(handle)) {
    return 'invalid';
  }
  if (handle !== debouncedHandle || isLoading) {
    return 'checking';
  }
  if (!data) {
    return 'unknown';
  }
  return data.isAvailable ? 'available' : 'taken';
}
