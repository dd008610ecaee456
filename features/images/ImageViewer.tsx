import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { resolveImageUrl, resolveMediaUrl } from '@/lib/api/mediaUrls';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { IDENTITY_TRANSFORM, scaleToFit } from './imageGeometry';
import { ImageModal } from './ImageModal';
import { ZoomableImage } from './ZoomableImage';

type ImageViewerProps = {
  image: Schemas['UploadedImage'];
  caption: string;
  onClose: () => void;
};

export function ImageViewer({ image, caption, onClose }: ImageViewerProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const frame = { width, height };

  return (
    <ImageModal
      label={t('images.viewer')}
      onClose={onClose}
      footer={
        caption !== '' && (
          <Text numberOfLines={4} className="text-center">
            {caption}
          </Text>
        )
      }
    >
      <ZoomableImage
        uri={resolveMediaUrl(image.mediaUrl)}
        placeholderUri={resolveImageUrl(image.mediaUrl, width)}
        size={scaleToFit(image, frame)}
        frame={frame}
        transform={transform}
      />
    </ImageModal>
  );
}
