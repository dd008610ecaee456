import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ContentCounts } from '@/features/comments/ContentCounts';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import { LinkedTitleCard } from '@/features/contents/LinkedTitleCard';

import { openPost } from './actions';
import { PostByline } from './PostByline';
import { PostMenu } from './PostMenu';
import type { Post } from './queries';

const MAX_LINE_COUNT = 8;

type PostCardProps = { post: Post; hasCommunityName?: boolean };

/** Draws no rule of its own; lists separate cards with `Divider`. */
export function PostCard({ post, hasCommunityName = false }: PostCardProps) {
  return (
    <View className="pb-1 pt-3.5">
      <HiddenNotice content={post} className="mb-gap" />
      {hasCommunityName && (
        <Text variant="overline" numberOfLines={1} className="pb-1.5">
          {post.community.name}
        </Text>
      )}
      <View className="-mr-2 flex-row items-center gap-2">
        <View className="flex-1">
          <PostByline post={post} />
        </View>
        {/* The key closes an open menu when the list recycles this card for another post. */}
        <PostMenu key={post.id} post={post} placement="card" />
      </View>
      <Touchable className="min-h-touch pb-2.5 pt-2" onPress={() => openPost(post)}>
        <Text numberOfLines={MAX_LINE_COUNT} accessibilityLanguage={post.language}>
          {post.body}
        </Text>
      </Touchable>
      {post.title && <LinkedTitleCard title={post.title} />}
      <ContentCounts content={post} type="post" />
    </View>
  );
}
