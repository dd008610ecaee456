import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { AuthorByline } from '@/features/contents/AuthorByline';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import { LinkedTitles } from '@/features/contents/LinkedTitles';
import { FollowButton } from '@/features/follows/FollowButton';
import { useFormatter } from '@/lib/i18n/useFormatter';

import type { Video } from './queries';

type VideoDetailsProps = {
  video: Video;
  /** Shown between the caption and the linked titles. */
  actions?: ReactNode;
};

export function VideoDetails({ video, actions }: VideoDetailsProps) {
  const { formatRelativeTime } = useFormatter();
  const { author, caption, titles } = video;

  return (
    <View className="gap-gap py-4">
      <HiddenNotice content={video} />
      <AuthorByline
        author={author}
        subtitle={formatRelativeTime(video.publishedAt ?? video.createdAt)}
        trailing={<FollowButton user={author} variant="outline" />}
      />
      {caption !== '' && (
        <Text selectable accessibilityLanguage={video.language}>
          {caption}
        </Text>
      )}
      {actions}
      <LinkedTitles titles={titles} />
    </View>
  );
}
