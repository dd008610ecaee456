import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { Button } from '@/components/Button';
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
  if (upload.status === 'failed') {
    return (
      <View className="gap-1">
        <Notice tone="danger" message={getErrorMessage(upload.error)} />
        <View className="flex-row flex-wrap justify-end gap-1">
          <Button
            label={t('common.cancel')}
            variant="ghost"
            size="small"
            onPress={upload.cancelUpload}
          />
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="secondary"
            size="small"
            onPress={upload.retryUpload}
          />
        </View>
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-1">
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
      <IconButton
        icon="close"
        label={t('images.cancelUpload')}
        variant="plain"
        onPress={upload.cancelUpload}
      />
    </View>
  );
}
