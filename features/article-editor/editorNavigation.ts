import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { queryClient } from '@/lib/api/queryClient';
import { requireSignIn } from '@/lib/auth/requireSignIn';

import { createEmptyDraft } from './draft';
import { getDraftQueryOptions } from './queries';

/** Returns the id of a new draft, which exists only in the cache until its first change. */
export function createLocalDraft(): string {
  const articleId = randomUUID();
  queryClient.setQueryData(getDraftQueryOptions(articleId).queryKey, createEmptyDraft(articleId));
  return articleId;
}

export function openEditor(articleId: string): void {
  router.push(`/write/${articleId}`);
}

export function openNewArticle(): void {
  requireSignIn(() => openEditor(createLocalDraft()));
}
