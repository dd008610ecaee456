import { getDayOfYear } from 'date-fns/getDayOfYear';

import type { Schemas } from '@/lib/api/types';

/** Rotates through `titles`, one per calendar day. */
export function selectFeaturedTitle(
  titles: readonly Schemas['TitleSummary'][],
  date: Date | number,
): Schemas['TitleSummary'] | undefined {
  return titles[getDayOfYear(date) % titles.length];
}
