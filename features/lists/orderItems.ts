import type { Schemas } from '@/lib/api/types';

type ListItem = Schemas['ListItem'];

/** Mirrors the server: ignores absent ids, and appends the items that `titleIds` omits. */
export function orderItems(items: ListItem[], titleIds: string[]): ListItem[] {
  const itemsByTitleId = new Map(items.map((item) => [item.titleId, item]));
  const listedItems = titleIds.flatMap((titleId) => itemsByTitleId.get(titleId) ?? []);
  return [...new Set([...listedItems, ...items])];
}
