import { useQuery } from '@tanstack/react-query';
import { useWindowDimensions, View } from 'react-native';

import { ContentCounts } from '@/features/comments/ContentCounts';
import { AuthorByline } from '@/features/contents/AuthorByline';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import { useFormatter } from '@/lib/i18n/useFormatter';

import { LinkedTitleNames } from './LinkedTitleNames';
import { getVideoQueryOptions, type Video } from './queries';
import { VideoLink } from './VideoLink';

/** The detail query polls, and refetches the video lists when the status changes. */
function ProcessingObserver({ video }: { video: Video }) {
  useQuery({ ...getVideoQueryOptions(video.id), initialData: video });
  return null;
}

type VideoCardProps = {
  video: Video;
  /** `profile` omits the byline. */
  variant?: 'feed' | 'profile';
};

/** Draws no rule of its own; lists separate cards with `Divider`. */
export function VideoCard({ video, variant = 'feed' }: VideoCardProps) {
  const { formatRelativeTime } = useFormatter();
  const { width } = useWindowDimensions();

  return (
    <View className={`pt-4 ${video.mediaUrl ? 'pb-1' : 'pb-4'}`}>
      <View className="gap-2.5">
        <HiddenNotice content={video} />
        {variant === 'feed' && (
          <AuthorByline
            author={video.author}
            size="small"
            subtitle={formatRelativeTime(video.publishedAt ?? video.createdAt)}
          />
        )}
        <VideoLink video={video} displayWidth={width}>
          <LinkedTitleNames titles={video.titles} />
        </VideoLink>
      </View>
      {video.mediaUrl !== null && <ContentCounts content={video} type="video" />}
      {video.status === 'processing' && <ProcessingObserver video={video} />}
    </View>
  );
}
