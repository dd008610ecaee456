import { router } from 'expo-router';

import type { Schemas } from '@/lib/api/types';

const openedSummaries = new Map<string, Schemas['ArticleSummary']>();

/** Keeps `summary` in memory, so that the reader shows its cover and headline while it loads. */
export function openArticle(summary: Schemas['ArticleSummary']): void {
  openedSummaries.set(summary.id, summary);
  router.push(`/articles/${summary.id}`);
}

export function getOpenedSummary(articleId: string): Schemas['ArticleSummary'] | undefined {
  return openedSummaries.get(articleId);
}
