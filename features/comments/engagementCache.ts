import { isUnavailableError } from '@/lib/api/ApiError';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';

type EngagementChanges = Partial<
  Pick<Schemas['Engagement'], 'isLiked' | 'likeCount' | 'commentCount'>
>;

/** Applies `changes` to the content at any depth. Returns `value` itself if it has no such content. */
function applyChanges(value: unknown, contentId: string, changes: EngagementChanges): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if ('likeCount' in value && 'id' in value && value.id === contentId) {
    return { ...value, ...changes };
  }

  let result = value;
  for (const [key, child] of Object.entries(value)) {
    const updatedChild = applyChanges(child, contentId, changes);
    if (updatedChild !== child) {
      const copy = Array.isArray(result) ? [...result] : { ...result };
      result = Object.assign(copy, { [key]: updatedChild });
    }
  }
  return result;
}

/** Writes `changes` to every cached copy of the content, so that all screens agree. */
export function updateCachedEngagement(contentId: string, changes: EngagementChanges): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const { data, dataUpdatedAt, error, isInvalidated } = query.state;
    const updatedData = applyChanges(data, contentId, changes);
    // Setting data clears the error, which would show withdrawn content again.
    if (updatedData === data || isUnavailableError(error)) continue;

    // The rest of the query's data is no fresher than before.
    queryClient.setQueryData(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}
