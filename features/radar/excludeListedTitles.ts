import type { Schemas } from '@/lib/api/types';

export function excludeListedTitles(
  titles: Schemas['TitleSummary'][],
  items: Schemas['ListItem'][],
): Schemas['TitleSummary'][] {
  const listedTitleIds = new Set(items.map((item) => item.titleId));
  return titles.filter((title) => !listedTitleIds.has(title.id));
}
