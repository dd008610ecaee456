import type { Schemas } from '@/lib/api/types';
import { isMutationOfKind, type QueuedMutation } from '@/lib/offline/mutationDefinition';

import { createListMutation, deleteListMutation, updateListMutation } from './mutations';

type List = Schemas['List'];

export function isListMutation(mutation: QueuedMutation): boolean {
  return [createListMutation, updateListMutation, deleteListMutation].some(
    ({ kind }) => kind === mutation.kind,
  );
}

function createPendingList(
  mutation: QueuedMutation<{ listId: string; fields: Schemas['NewList'] }>,
  user: Schemas['CurrentUser'],
): List {
  const createdAt = new Date(mutation.createdAt).toISOString();
  return {
    id: mutation.payload.listId,
    userId: user.id,
    author: user,
    language: user.locale,
    description: '',
    targetCount: null,
    genre: null,
    year: null,
    isSystem: false,
    isPublic: false,
    isHidden: false,
    isLiked: false,
    likeCount: 0,
    commentCount: 0,
    itemCount: 0,
    previewTitles: [],
    createdAt,
    updatedAt: createdAt,
    publishedAt: null,
    ...mutation.payload.fields,
  };
}

function applyListMutation(
  lists: List[],
  mutation: QueuedMutation,
  user: Schemas['CurrentUser'],
): List[] {
  if (isMutationOfKind(mutation, createListMutation)) {
    const isCreated = lists.some((list) => list.id === mutation.payload.listId);
    return isCreated ? lists : [createPendingList(mutation, user), ...lists];
  }
  if (isMutationOfKind(mutation, updateListMutation)) {
    const { listId, changes } = mutation.payload;
    return lists.map((list) => (list.id === listId ? { ...list, ...changes } : list));
  }
  if (isMutationOfKind(mutation, deleteListMutation)) {
    return lists.filter((list) => list.id !== mutation.payload.listId);
  }
  return lists;
}

/** Overlays created, changed and deleted lists on the user's `lists`. Pure and idempotent. */
export function applyPendingListMutations(
  lists: List[],
  mutations: QueuedMutation[],
  user: Schemas['CurrentUser'],
): List[] {
  return mutations.reduce(
    (currentLists, mutation) => applyListMutation(currentLists, mutation, user),
    lists,
  );
}
