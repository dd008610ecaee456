import { useOwnList } from '@/features/lists/useOwnLists';
import type { Schemas } from '@/lib/api/types';

/** Returns undefined unless `listId` is a custom list of the signed-in user. */
export function useOwnCustomList(listId: string): Schemas['List'] | undefined {
  const list = useOwnList(listId);
  return list?.isSystem ? undefined : list;
}
