import { View } from 'react-native';

import type { MenuAction } from '@/components/ActionMenu';
import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { AuthorByline } from '@/features/contents/AuthorByline';
import { ContentMenu } from '@/features/contents/ContentMenu';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { LikeButton } from './LikeButton';
import type { Comment } from './threads';

type CommentRowProps = {
  comment: Comment;
  isByParentAuthor: boolean;
  /** Omit where the parent takes no more comments. */
  onReply?: (comment: Comment) => void;
  onDelete: (comment: Comment) => void;
};

export function CommentRow({ comment, isByParentAuthor, onReply, onDelete }: CommentRowProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const isOwn = useCurrentUser()?.id === comment.userId;
  const deleteAction: MenuAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => onDelete(comment),
  };

  return (
    <View>
      <AuthorByline
        author={comment.author}
        size="small"
        subtitle={joinMetadata([
          isByParentAuthor && t('comments.parentAuthor'),
          format.formatRelativeTime(comment.createdAt),
        ])}
      />
      <View className="pl-[38px] pt-0.5">
        <Text selectable>{comment.body}</Text>
        <HiddenNotice content={comment} className="mt-2" />
        <View className="-mr-2 flex-row flex-wrap items-center gap-x-2.5">
          {!comment.isHidden && <LikeButton content={comment} size="small" />}
          {!comment.isHidden && onReply && (
            <Touchable
              className="min-h-touch min-w-touch justify-center"
              onPress={() => onReply(comment)}
            >
              <Text variant="metadata" weight="semibold" color="foreground-muted">
                {t('comments.reply')}
              </Text>
            </Touchable>
          )}
          <View className="flex-1" />
          {/* The key closes an open menu when the list recycles this row for another comment. */}
          <ContentMenu
            key={comment.id}
            content={comment}
            type="comment"
            variant="plain"
            actions={isOwn ? [deleteAction] : []}
          />
        </View>
      </View>
    </View>
  );
}
