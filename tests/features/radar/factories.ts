import type { Schemas } from '@/lib/api/types';
import { createListItem } from '@/tests/features/lists/factories';

/** Returns one Watched item per score, each for a new title with `genres`. */
export function createRatedItems(genres: Schemas['Genre'][], scores: (number | null)[]) {
  return scores.map((score) => createListItem({ genres }, { score }));
}

export function repeatScore(score: number, count: number): number[] {
  return Array.from({ length: count }, () => score);
}
