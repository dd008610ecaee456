import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { sessionStore } from '@/lib/auth/session';

import type { Comment } from './threads';

export interface CommentDraft {
  /** The id that the comment will have. A retry reuses it, and any edit replaces it. */
  id: string;
  body: string;
  replyTarget: Comment | null;
}

const EMPTY_DRAFT: CommentDraft = { id: '', body: '', replyTarget: null };

const useDrafts = create<Record<string, CommentDraft | undefined>>(() => ({}));

sessionStore.subscribe(({ user }, { user: previousUser }) => {
  if (previousUser && previousUser.id !== user?.id) useDrafts.setState({}, true);
});

/** The unsent comment on the content. It outlives the screen, until sign-out or the app closes. */
export function useCommentDraft(contentId: string): CommentDraft {
  return useDrafts((drafts) => drafts[contentId]) ?? EMPTY_DRAFT;
}

export function updateDraft(contentId: string, changes: Partial<Omit<CommentDraft, 'id'>>): void {
  useDrafts.setState((drafts) => ({
    [contentId]: { ...(drafts[contentId] ?? EMPTY_DRAFT), ...changes, id: randomUUID() },
  }));
}

/** Keeps a draft that was edited after the one with `sentId` was sent. */
export function clearSentDraft(contentId: string, sentId: string): void {
  if (useDrafts.getState()[contentId]?.id === sentId) {
    useDrafts.setState({ [contentId]: undefined });
  }
}
