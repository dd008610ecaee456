import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { LikeButton } from '@/features/comments/LikeButton';
import { ThreadLayout } from '@/features/comments/ThreadLayout';
import { useShareContent } from '@/features/contents/useShareContent';
import { isUnavailableError } from '@/lib/api/ApiError';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { PinnedPlayer } from './PinnedPlayer';
import { getVideoQueryOptions, type Video } from './queries';
import { StatusCard } from './StatusCard';
import { VideoDetails } from './VideoDetails';
import { VideoMenu } from './VideoMenu';
import { VideoScreenSkeleton } from './VideoSkeletons';

function VideoActions({ video }: { video: Video }) {
  const { t } = useTranslation();
  const shareContent = useShareContent();
  const shareMessage = t('videos.shareMessage', { name: video.author.displayName });

  return (
    <View className="-my-2 -mr-2.5 flex-row items-center justify-between">
      <LikeButton content={video} size="large" />
      <IconButton
        icon="share-outline"
        label={t('common.share')}
        variant="plain"
        disabled={video.isHidden}
        onPress={() => shareContent('video', video.id, shareMessage)}
      />
    </View>
  );
}

export function VideoScreen({ videoId }: { videoId: string }) {
  const { t } = useTranslation();
  const videoQuery = useQuery(getVideoQueryOptions(videoId));
  const video = isUnavailableError(videoQuery.error) ? undefined : videoQuery.data;
  const header = (
    <ScreenHeader
      title={t('contents.types.video')}
      actions={video && <VideoMenu video={video} />}
    />
  );

  if (video?.mediaUrl && video.aspectRatio) {
    return (
      <ThreadLayout
        contentId={video.id}
        header={
          <>
            {header}
            <PinnedPlayer mediaUrl={video.mediaUrl} aspectRatio={video.aspectRatio} />
          </>
        }
      >
        <VideoDetails video={video} actions={<VideoActions video={video} />} />
        <Divider />
      </ThreadLayout>
    );
  }
  return (
    <ScreenLayout isScrollable header={header}>
      <QueryView query={videoQuery} skeleton={<VideoScreenSkeleton />}>
        {(unpublishedVideo) => (
          <>
            <StatusCard video={unpublishedVideo} />
            <VideoDetails video={unpublishedVideo} />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
