import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components/QueryView';

import { createEmptyDraft, type Draft } from './draft';
import { getDraftQueryOptions } from './queries';
import { applySaves, useQueuedSaves } from './queuedSaves';

/** Returns the author's working copy with the saves that are still on this device applied. */
export function useDraft(articleId: string): QueryState<Draft> {
  const { data, error, refetch } = useQuery(getDraftQueryOptions(articleId));
  const saves = useQueuedSaves().filter(({ payload }) => payload.articleId === articleId);
  const baseDraft = data ?? (saves[0]?.payload.isNew ? createEmptyDraft(articleId) : undefined);

  return {
    data: baseDraft && applySaves(baseDraft, saves),
    // The server answers 404 until the first save reaches it.
    error: baseDraft?.updatedAt === null ? null : error,
    refetch,
  };
}
