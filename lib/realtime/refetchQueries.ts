import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/lib/api/queryClient';

/** Unlike invalidation alone, this also restarts a first read, which may predate the event. */
export async function refetchQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
