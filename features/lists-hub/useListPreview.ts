import { useOwnListItems } from '@/features/lists/useOwnLists';
import type { Schemas } from '@/lib/api/types';

const PREVIEW_TITLE_COUNT = 3;

/** Cached items include pending edits; the server's summary applies only without them. */
export function useListPreview(
  list: Schemas['List'],
): Pick<Schemas['List'], 'itemCount' | 'previewTitles'> {
  const { data: items } = useOwnListItems(list.id, { isCacheOnly: true });
  if (!items) return list;

  return {
    itemCount: items.length,
    previewTitles: items.slice(0, PREVIEW_TITLE_COUNT).map((item) => item.title),
  };
}
