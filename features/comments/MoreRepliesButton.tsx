import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';

import { showToast } from '@/components/showToast';
import { TextButton } from '@/components/TextButton';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS } from '@/lib/theme/tokens';

import { loadNextReplies } from './actions';
import type { Thread } from './threads';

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
