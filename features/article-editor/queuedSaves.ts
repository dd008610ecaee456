import { isMutationOfKind } from '@/lib/offline/mutationDefinition';
import { enqueueMutation, mutationQueueStore, removeMutations } from '@/lib/offline/mutationQueue';
import { useFailedMutations, usePendingMutations } from '@/lib/offline/useMutationQueue';

import type { Draft, DraftFields } from './draft';
import { isDraftSave, isRefused, saveDraftMutation, type QueuedDraftSave } from './mutations';
import { getCachedDraft } from './queries';

/** Returns the saves of all articles that are newer than the server's copy, oldest first. */
export function useQueuedSaves(): QueuedDraftSave[] {
  const refusedMutations = useFailedMutations().filter(isRefused);
  const pendingMutations = usePendingMutations();
  return [...refusedMutations, ...pendingMutations].filter((mutation) =>
    isMutationOfKind(mutation, saveDraftMutation),
  );
}

export function applySaves<Base extends Pick<Draft, 'updatedAt'>>(
  base: Base,
  saves: QueuedDraftSave[],
): Base {
  return saves.reduce(
    (draft, { payload, createdAt }) => ({
      ...draft,
      ...payload.changes,
      updatedAt: new Date(createdAt).toISOString(),
    }),
    base,
  );
}

/** Queues `newChanges`. They absorb the draft's refused saves, which would otherwise pile up. */
export async function saveDraftChanges(
  draft: Draft,
  newChanges: Partial<DraftFields>,
): Promise<void> {
  const { failedMutations, pendingMutations } = mutationQueueStore.getState();
  const saves = [...failedMutations.filter(isRefused), ...pendingMutations].filter((mutation) =>
    isDraftSave(mutation, draft.id),
  );
  const absorbedSaves = saves.some(isRefused) ? saves : [];
  const changes = absorbedSaves.reduceRight(
    (laterChanges, { payload }) => ({ ...payload.changes, ...laterChanges }),
    newChanges,
  );

  await enqueueMutation(saveDraftMutation, {
    articleId: draft.id,
    title: changes.title ?? draft.title,
    changes,
    isNew: !getCachedDraft(draft.id)?.updatedAt,
  });
  await removeMutations(({ id }) => absorbedSaves.some((save) => save.id === id));
}

export function removeQueuedSaves(articleId: string): Promise<void> {
  return removeMutations((mutation) => isDraftSave(mutation, articleId));
}
