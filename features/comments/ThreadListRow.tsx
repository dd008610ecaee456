import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CommentRow } from './CommentRow';
import { MoreRepliesButton } from './MoreRepliesButton';
import type { ThreadRow } from './threads';

const THREAD_START_CLASS_NAME = 'border-t border-divider pt-3.5';
const REPLY_CLASS_NAME = 'pl-[38px]';

type ThreadListRowProps = Pick<ComponentProps<typeof CommentRow>, 'onReply' | 'onDelete'> & {
  row: ThreadRow;
  contentId: string;
  parentAuthorId: string | null | undefined;
};

export function ThreadListRow({ row, contentId, parentAuthorId, ...handlers }: ThreadListRowProps) {
  const { t } = useTranslation();

  switch (row.type) {
    case 'comment':
      return (
        <View className={row.comment.replyToId ? REPLY_CLASS_NAME : THREAD_START_CLASS_NAME}>
          <CommentRow
            comment={row.comment}
            isByParentAuthor={row.comment.userId === parentAuthorId}
            {...handlers}
          />
        </View>
      );
    case 'unavailable':
      return (
        <View className={`flex-row items-center gap-2.5 pb-3.5 ${THREAD_START_CLASS_NAME}`}>
          <IconCircle icon="remove" diameter={28} color="foreground-subtle" />
          <Text variant="metadata" className="flex-1">
            {t('comments.unavailable')}
          </Text>
        </View>
      );
    case 'moreReplies':
      return (
        <View className={REPLY_CLASS_NAME}>
          <MoreRepliesButton key={row.key} contentId={contentId} thread={row.thread} />
        </View>
      );
  }
}
