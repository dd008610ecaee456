import type { ReactNode } from 'react';

import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { openVideo } from './actions';
import type { Video } from './queries';
import { VideoThumbnail } from './VideoThumbnail';

type VideoLinkProps = {
  video: Video;
  displayWidth: number;
  /** Shown between the thumbnail and the caption. */
  children?: ReactNode;
};

export function VideoLink({ video, displayWidth, children }: VideoLinkProps) {
  const { t } = useTranslation();
  const label = joinMetadata([
    t('videos.byAuthor', { name: video.author.displayName }),
    video.caption,
  ]);

  return (
    <Touchable
      aria-label={video.thumbUrl ? label : undefined}
      className="gap-2"
      onPress={() => openVideo(video)}
    >
      <VideoThumbnail video={video} displayWidth={displayWidth} />
      {children}
      {video.caption !== '' && (
        <Text numberOfLines={2} accessibilityLanguage={video.language}>
          {video.caption}
        </Text>
      )}
    </Touchable>
  );
}
