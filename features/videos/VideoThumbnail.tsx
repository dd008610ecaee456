import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RemoteImage } from '@/components/RemoteImage';
import { Text } from '@/components/Text';
import { COLORS } from '@/lib/theme/tokens';

import type { Video } from './queries';
import { StatusHeading } from './StatusHeading';
import { formatDuration } from './videoLabels';

const BACKDROP_BLUR_RADIUS = 24;

type VideoThumbnailProps = { video: Video; displayWidth: number };

/** Always 16:9. A portrait frame is shown whole, over a blurred copy of itself. */
export function VideoThumbnail({ video, displayWidth }: VideoThumbnailProps) {
  const { thumbUrl, aspectRatio, dominantColor, durationSec } = video;
  const isPortrait = aspectRatio !== null && aspectRatio <= 1;

  if (thumbUrl === null) {
    return (
      <View className="aspect-video justify-center rounded-panel border border-divider bg-surface px-gutter">
        <StatusHeading status={video.status} />
      </View>
    );
  }
  return (
    <View className="aspect-video items-center justify-center overflow-hidden rounded-panel">
      <RemoteImage
        path={thumbUrl}
        displayWidth={displayWidth}
        placeholderColor={dominantColor ?? undefined}
        blurRadius={isPortrait ? BACKDROP_BLUR_RADIUS : 0}
        className="absolute inset-0"
      />
      {isPortrait && (
        <RemoteImage
          path={thumbUrl}
          displayWidth={displayWidth}
          placeholderColor={COLORS.scrim}
          contentFit="contain"
          className="absolute inset-0"
        />
      )}
      <View className="h-12 w-12 items-center justify-center rounded-full bg-scrim pl-0.5">
        <Icon name="play" size={22} />
      </View>
      {durationSec !== null && (
        <View className="absolute bottom-2 right-2 rounded-full bg-background/80 px-2 py-0.5">
          <Text variant="metadata" color="foreground" weight="semibold">
            {formatDuration(durationSec)}
          </Text>
        </View>
      )}
    </View>
  );
}
