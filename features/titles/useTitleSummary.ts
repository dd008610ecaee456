import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components/QueryView';
import type { Schemas } from '@/lib/api/types';
import { useOpenedTitle } from '@/lib/titles/openedTitles';

import { getTitleQueryOptions } from './queries';

/** Has data on the first render, offline too, when the title was opened from a poster or row. */
export function useTitleSummary(titleId: string): QueryState<Schemas['TitleSummary']> {
  const openedTitle = useOpenedTitle(titleId);
  const { data, error, refetch } = useQuery(getTitleQueryOptions(titleId));

  return { data: data ?? openedTitle, error, refetch };
}
