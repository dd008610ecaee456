import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';

import { showToast } from '@/components/showToast';
import { TextButton } from '@/components/TextButton';
import { api, unwrapResponse } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS } from '@/lib/theme/tokens';

import { addCachedReplyPage } from './threadCache';
import type { Thread } from './threads';

async function loadNextReplies(contentId: string, thread: Thread): Promise<void> {
  const params = {
    path: { id: contentId, threadId: thread.id },
    query: { cursor: thread.replies.nextCursor ?? undefined },
  };
  const page = await unwrapResponse(
    api.GET('/contents/{id}/comments/{threadId}/replies', { params }),
  );
  await addCachedReplyPage(contentId, thread.id, page);
}

export function MoreRepliesButton({ contentId, thread }: { contentId: string; thread: Thread }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => loadNextReplies(contentId, thread),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });
  const remainingCount = thread.replyCount - thread.replies.items.length;

  return (
    <View className="flex-row items-center gap-2.5 pb-2">
      <View className="h-px w-7 bg-outline" />
      <TextButton
        label={t('comments.moreReplies', { count: remainingCount })}
        onPress={() => mutate()}
      />
      {isPending && <ActivityIndicator aria-label={t('common.loading')} color={COLORS.accent} />}
    </View>
  );
}
