import { infiniteQueryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageFetcher<Item> = (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;

// `undefined` would not survive the JSON round trip of the persisted cache.
const FIRST_PAGE_PARAM = '';

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Options for `useInfiniteQuery` over a collection route. The result's `data` is the flat items. */
export function createPagedQueryOptions<Item>(queryKey: QueryKey, fetchPage: PageFetcher<Item>) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(pageParam === FIRST_PAGE_PARAM ? undefined : pageParam, signal),
    initialPageParam: FIRST_PAGE_PARAM,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Item>,
  });
}

/** Reads every page of a collection that must be complete offline. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}
