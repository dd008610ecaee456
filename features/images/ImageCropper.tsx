import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { SPACING } from '@/lib/theme/tokens';

import {
  getCropArea,
  IDENTITY_TRANSFORM,
  scaleToCover,
  type CropArea,
  type Size,
} from './imageGeometry';
import { ImageModal } from './ImageModal';
import type { LocalImage } from './localImages';
import { ZoomableImage } from './ZoomableImage';

export type ImageCropperProps = {
  image: LocalImage;
  aspectRatio: number;
  onConfirm: (cropArea: CropArea) => void;
  onClose: () => void;
};

function CropMask({ frame }: { frame: Size }) {
  const scrim = <View className="flex-1 bg-background/80" />;

  return (
    <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      {scrim}
      <View className="flex-row">
        {scrim}
        <View className="border-2 border-foreground" style={frame} />
        {scrim}
      </View>
      {scrim}
    </View>
  );
}

/** Replaces the system picker's editor, which crops only to a square on iOS. */
export function ImageCropper({ image, aspectRatio, onConfirm, onClose }: ImageCropperProps) {
  const { t } = useTranslation();
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const frameWidth = useWindowDimensions().width - 2 * SPACING.gutter;
  const frame = { width: frameWidth, height: frameWidth / aspectRatio };

  return (
    <ImageModal
      label={t('images.cropHeading')}
      title={t('images.cropHeading')}
      onClose={onClose}
      footer={
        <>
          <Text variant="metadata" color="foreground-muted" className="pb-2 text-center">
            {t('images.cropHint')}
          </Text>
          <Button
            label={t('images.confirmCrop')}
            onPress={() => onConfirm(getCropArea(image, frame, transform.get()))}
          />
        </>
      }
    >
      <ZoomableImage
        uri={image.uri}
        size={scaleToCover(image, frame)}
        frame={frame}
        transform={transform}
      />
      <CropMask frame={frame} />
    </ImageModal>
  );
}
