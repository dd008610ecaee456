import { useMemo } from 'react';

import type { QueryState } from '@/components/QueryView';
import { useOwnListItems } from '@/features/lists/useOwnLists';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import { computeRadar, type Radar } from './computeRadar';

export interface OwnRadar extends Radar {
  watchedItems: Schemas['ListItem'][];
}

/** Derives the radar from the cached Watched list, so it includes pending edits and works offline. */
export function useRadar(): QueryState<OwnRadar> {
  const { data: watchedItems, ...queryState } = useOwnListItems(useCurrentUser()?.watchedListId);
  const data = useMemo(
    () => watchedItems && { ...computeRadar(watchedItems), watchedItems },
    [watchedItems],
  );
  return { ...queryState, data };
}
