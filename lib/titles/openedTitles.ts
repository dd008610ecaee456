import { create } from 'zustand';

import type { Schemas } from '@/lib/api/types';

type TitleSummary = Schemas['TitleSummary'];

const useOpenedTitlesStore = create<Partial<Record<string, TitleSummary>>>(() => ({}));

/** Keeps `title` in memory, so that the route opened next renders it without a request. */
export function saveOpenedTitle(title: TitleSummary): void {
  useOpenedTitlesStore.setState({ [title.id]: title });
}

export function useOpenedTitle(titleId: string): TitleSummary | undefined {
  return useOpenedTitlesStore((titlesById) => titlesById[titleId]);
}
