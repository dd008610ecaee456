import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS } from '@/lib/theme/tokens';

import type { VideoUploader } from './useVideoUpload';
import { formatFileSize } from './videoLabels';

type UploadProgressProps = { uploader: VideoUploader; onCancel: () => void };

/** Renders nothing unless `uploader` has an active upload. */
export function UploadProgress({ uploader, onCancel }: UploadProgressProps) {
  const { t } = useTranslation();
  const { activeUpload, sentBytes, isConnected, error } = uploader;
  if (!activeUpload) return null;

  const { sizeBytes } = activeUpload.clip;
  const runningLabel = t(isConnected ? 'videos.upload.uploading' : 'videos.upload.reconnecting');
  const label = error ? t('videos.statuses.uploading') : runningLabel;
  const progressText = t('videos.upload.progress', {
    sentSize: formatFileSize(sentBytes),
    totalSize: formatFileSize(sizeBytes),
  });

  return (
    <View className="gap-gap">
      {error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => uploader.startUpload(activeUpload) }}
        />
      )}
      <View className="flex-row items-center gap-4">
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuetext={progressText}
          className="flex-1 gap-1.5"
        >
          <Text variant="label">{label}</Text>
          <Bar
            progress={sentBytes / sizeBytes}
            width={null}
            borderWidth={0}
            color={COLORS[isConnected && !error ? 'accent' : 'foreground-subtle']}
            unfilledColor={COLORS.track}
          />
          <Text variant="metadata">{progressText}</Text>
        </View>
        <IconButton icon="close" label={t('videos.upload.cancel')} onPress={onCancel} />
      </View>
    </View>
  );
}
