import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { Video } from './queries';
import { StatusHeading } from './StatusHeading';
import { UploadActions } from './UploadActions';
import { UploadProgress } from './UploadProgress';
import { useVideoUpload } from './useVideoUpload';
import { getStatusMessage } from './videoLabels';

/** Replaces the player until the video is ready. Only the owner can load such a video. */
export function StatusCard({ video }: { video: Video }) {
  const { t } = useTranslation();
  const uploader = useVideoUpload();

  if (uploader.activeUpload) {
    return (
      <Card tint="accent">
        <UploadProgress uploader={uploader} onCancel={uploader.stopUpload} />
      </Card>
    );
  }
  return (
    <Card tint={video.status === 'failed' ? 'coral' : 'accent'} className="gap-2.5">
      <View role="status" aria-live="polite" className="gap-1.5 px-2 py-2.5">
        <StatusHeading status={video.status} />
        <Text color="foreground-muted" className="text-center">
          {getStatusMessage(video)}
        </Text>
      </View>
      {video.status !== 'processing' && (
        <UploadActions video={video} onUpload={uploader.startUpload} />
      )}
      <Text variant="metadata" className="text-center">
        {t('videos.privateNotice')}
      </Text>
    </Card>
  );
}
