import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { VideoPlayer } from '@/components/VideoPlayer';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { Clip } from './uploadVideo';
import { formatDuration, formatFileSize } from './videoLabels';

type ClipPreviewProps = { clip: Clip; onRemove?: () => void };

export function ClipPreview({ clip, onRemove }: ClipPreviewProps) {
  const { t } = useTranslation();
  const duration = clip.durationSec === null ? null : formatDuration(clip.durationSec);

  return (
    <View className="-mb-gap">
      <VideoPlayer
        path={clip.uri}
        shouldAutoplay={false}
        errorMessage={t('videos.clip.previewFailed')}
        className="aspect-video rounded-panel"
      />
      <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-gap">
        <Text variant="metadata">{joinMetadata([duration, formatFileSize(clip.sizeBytes)])}</Text>
        {onRemove && <TextButton label={t('videos.clip.remove')} onPress={onRemove} />}
      </View>
    </View>
  );
}
