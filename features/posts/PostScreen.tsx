import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CommentsSkeleton } from '@/features/comments/CommentsSkeleton';
import { LikeButton } from '@/features/comments/LikeButton';
import { ThreadLayout } from '@/features/comments/ThreadLayout';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import { LinkedTitleCard } from '@/features/contents/LinkedTitleCard';
import { isUnavailableError } from '@/lib/api/ApiError';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { PostByline } from './PostByline';
import { PostMenu } from './PostMenu';
import { PostsSkeleton } from './PostsSkeleton';
import { getPostQueryOptions, type Post } from './queries';

const BODY_STYLE = { fontSize: 17, lineHeight: 25 };

function PostHeader({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { id, name } = post.community;

  return (
    <ScreenHeader
      center={
        <Touchable
          aria-label={t('posts.openCommunity', { name })}
          className="min-h-touch flex-row items-center justify-center gap-1"
          onPress={() => router.push(`/communities/${id}`)}
        >
          <Text variant="rowTitle" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Icon name="chevron-forward" size={16} color="foreground-subtle" />
        </Touchable>
      }
      actions={<PostMenu post={post} placement="header" />}
    />
  );
}

function PostScreenSkeleton() {
  return (
    <>
      <PostsSkeleton postCount={1} />
      <Divider />
      <CommentsSkeleton />
    </>
  );
}

export function PostScreen({ postId }: { postId: string }) {
  const postQuery = useQuery(getPostQueryOptions(postId));
  const post = postQuery.data;

  if (!post || isUnavailableError(postQuery.error)) {
    return (
      <ScreenLayout isScrollable header={<ScreenHeader />}>
        <QueryView query={postQuery} skeleton={<PostScreenSkeleton />}>
          {() => null}
        </QueryView>
      </ScreenLayout>
    );
  }
  return (
    <ThreadLayout contentId={post.id} header={<PostHeader post={post} />}>
      <View className="gap-gap pt-1">
        <HiddenNotice content={post} />
        <PostByline post={post} />
        <Text selectable accessibilityLanguage={post.language} style={BODY_STYLE}>
          {post.body}
        </Text>
        {post.title && <LinkedTitleCard title={post.title} />}
      </View>
      <View className="flex-row py-2">
        <LikeButton content={post} />
      </View>
      <Divider />
    </ThreadLayout>
  );
}
