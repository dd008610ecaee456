import { useQuery } from '@tanstack/react-query';
import { useWindowDimensions, View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { ContentCounts } from '@/features/comments/ContentCounts';
import { AuthorByline } from '@/features/contents/AuthorByline';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import { useFormatter } from '@/lib/i18n/useFormatter';

import { getVideoQueryOptions, type Video } from './queries';
import { VideoLink } from './VideoLink';

/** The detail query polls, and refetches the video lists when the status changes. */
function ProcessingObserver({ video }: { video: Video }) {
  useQuery({ ...getVideoQueryOptions(video.id), initialData: video });
  return null;
}

/** Draws no rule of its own; lists separate cards with `Divider`. */
export function VideoCard({ video }: { video: Video }) {
  const { formatRelativeTime } = useFormatter();
  const { width } = useWindowDimensions();

  return (
    <View className={`pt-4 ${video.mediaUrl ? 'pb-1' : 'pb-4'}`}>
      <View className="gap-2.5">
        <HiddenNotice content={video} />
        <AuthorByline
          author={video.author}
          size="small"
          subtitle={formatRelativeTime(video.publishedAt ?? video.createdAt)}
        />
        <VideoLink video={video} displayWidth={width}>
          {video.titles.length > 0 && (
            <Text variant="overline" numberOfLines={1} className="-mb-1 pt-1">
              {joinMetadata(video.titles.map(({ name }) => name))}
            </Text>
          )}
        </VideoLink>
      </View>
      {video.mediaUrl !== null && <ContentCounts content={video} type="video" />}
      {video.status === 'processing' && <ProcessingObserver video={video} />}
    </View>
  );
}
