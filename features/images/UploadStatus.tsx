import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS } from '@/lib/theme/tokens';

import type { ImageUpload } from './useImageUpload';

/** Shows an upload's progress, or its failure with Retry. Renders nothing while it is idle. */
export function UploadStatus({ upload }: { upload: ImageUpload }) {
  const { t } = useTranslation();

  if (upload.status === 'idle') {
    return null;
  }
  return (
    <View className="flex-row items-center gap-1">
      {upload.status === 'failed' ? (
        <Notice
          tone="danger"
          message={getErrorMessage(upload.error)}
          action={{ label: t('common.retry'), onPress: upload.retryUpload }}
          className="flex-1"
        />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('images.uploading')}
          className="flex-1 gap-1.5"
        >
          <Text variant="metadata">{t('images.uploading')}</Text>
          <Bar
            progress={upload.progress}
            width={null}
            borderWidth={0}
            color={COLORS.accent}
            unfilledColor={COLORS.track}
          />
        </View>
      )}
      <IconButton
        icon="close"
        label={t('images.cancelUpload')}
        variant="plain"
        onPress={upload.cancelUpload}
      />
    </View>
  );
}
