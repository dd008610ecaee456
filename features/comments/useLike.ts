import { create } from 'zustand';

import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { api, unwrapResponse } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { waitForActiveReads } from '@/lib/api/waitForActiveReads';
import { getCurrentUser } from '@/lib/auth/session';

import { updateCachedEngagement } from './engagementCache';

export type LikeableContent = Pick<Schemas['Engagement'], 'id' | 'isLiked' | 'likeCount'>;

/** The value of the last tap on each content, by id, until the server has confirmed it. */
const usePendingLikes = create<Record<string, boolean | undefined>>(() => ({}));

async function sendLike(id: string, shouldLike: boolean): Promise<void> {
  const options = { params: { path: { id } } };
  const { isLiked, likeCount } = await unwrapResponse(
    shouldLike
      ? api.PUT('/contents/{id}/like', options)
      : api.DELETE('/contents/{id}/like', options),
  );
  await waitForActiveReads();
  updateCachedEngagement(id, { isLiked, likeCount });
}

/** Keeps one request per content in flight, so that the last tap is also the last write. */
async function saveLike({ id, isLiked }: { id: string; isLiked: boolean }): Promise<void> {
  const isSending = usePendingLikes.getState()[id] !== undefined;
  usePendingLikes.setState({ [id]: isLiked });
  if (isSending) return;

  const userId = getCurrentUser()?.id;
  try {
    let sentValue = isLiked;
    await sendLike(id, sentValue);
    while (usePendingLikes.getState()[id] !== sentValue && getCurrentUser()?.id === userId) {
      sentValue = !sentValue;
      await sendLike(id, sentValue);
    }
  } finally {
    usePendingLikes.setState({ [id]: undefined });
  }
}

/** Returns the like state of `content` with any unconfirmed tap applied. */
export function useLike(content: LikeableContent) {
  const isLiked = usePendingLikes((pendingLikes) => pendingLikes[content.id]) ?? content.isLiked;
  const { mutate } = useOnlineMutation({ mutationFn: saveLike });

  return {
    isLiked,
    likeCount: content.likeCount + Number(isLiked) - Number(content.isLiked),
    toggleLike: () => mutate({ id: content.id, isLiked: !isLiked }),
  };
}
