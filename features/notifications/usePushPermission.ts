import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { showToast } from '@/components/showToast';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { queryClient, transientQueryOptions } from '@/lib/api/queryClient';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';

/** `permission` is read again on each return to the app, since system settings can change it. */
export function usePushPermission() {
  const { push } = useDeviceAdapters();
  const permissionQueryOptions = queryOptions({
    ...transientQueryOptions,
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  const { data: permission } = useQuery(permissionQueryOptions);
  const { mutate } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(permissionQueryOptions.queryKey, result),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });

  return { permission, requestPermission: () => mutate() };
}
