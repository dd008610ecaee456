import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldLabel } from '@/components/FieldLabel';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { RemoteImage } from '@/components/RemoteImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ImageCropper } from './ImageCropper';
import { COVER_ASPECT_RATIO } from './imageGeometry';
import { UploadStatus } from './UploadStatus';
import { useImageUpload } from './useImageUpload';

type CoverFieldProps = {
  label: string;
  image: Pick<Schemas['UploadedImage'], 'mediaUrl'> | null;
  /** The image that readers see while there is no cover. */
  fallbackUrl?: string;
  onChange: (image: Schemas['UploadedImage'] | null) => void;
  onUploadingChange?: (isUploading: boolean) => void;
};

export function CoverField({
  label,
  image,
  fallbackUrl,
  onChange,
  onUploadingChange,
}: CoverFieldProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const upload = useImageUpload({ aspectRatio: COVER_ASPECT_RATIO, onUploaded: onChange });
  const isUploading = upload.status === 'uploading';
  const isIdle = upload.status === 'idle';
  const path = upload.localUri ?? image?.mediaUrl ?? fallbackUrl;

  useEffect(() => {
    onUploadingChange?.(isUploading);
  }, [isUploading, onUploadingChange]);

  return (
    <View className="gap-2">
      <FieldLabel>{label}</FieldLabel>
      <View
        className="overflow-hidden rounded-panel bg-surface"
        style={{ aspectRatio: COVER_ASPECT_RATIO }}
      >
        {path && (
          <RemoteImage
            path={path}
            displayWidth={width}
            className={`flex-1 ${isIdle ? '' : 'opacity-50'}`}
          />
        )}
        {isIdle && !path && (
          <Touchable
            aria-label={t('images.add')}
            className="flex-1 items-center justify-center gap-2 rounded-panel border border-dashed border-outline"
            onPress={upload.pickAndUpload}
          >
            <Icon name="image-outline" size={30} color="accent" />
            <Text variant="label">{t('images.add')}</Text>
          </Touchable>
        )}
        {isIdle && path && (
          <View className="absolute bottom-1.5 right-2.5 flex-row items-center gap-1">
            {image && (
              <IconButton
                icon="trash-outline"
                label={t('images.remove')}
                variant="overlay"
                onPress={() => onChange(null)}
              />
            )}
            <Button
              label={t('images.change')}
              icon="image-outline"
              variant="overlay"
              size="small"
              onPress={upload.pickAndUpload}
            />
          </View>
        )}
      </View>
      <UploadStatus upload={upload} />
      {upload.cropperProps && <ImageCropper {...upload.cropperProps} />}
    </View>
  );
}
