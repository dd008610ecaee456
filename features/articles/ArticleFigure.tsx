import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RemoteImage } from '@/components/RemoteImage';
import { Touchable } from '@/components/Touchable';
import { ImageViewer } from '@/features/images/ImageViewer';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getPlainText } from './bodyText';
import type { InlineNode } from './parseBody';
import { TextBlock } from './TextBlock';

/** An image outside these ratios is cropped in the article and whole in the viewer. */
const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 5;

type ArticleFigureProps = {
  /** Undefined when the upload no longer exists; only the caption shows then. */
  image: Schemas['UploadedImage'] | undefined;
  caption: InlineNode[];
};

function getDisplayAspectRatio({ width, height }: Schemas['UploadedImage']): number {
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

export function ArticleFigure({ image, caption }: ArticleFigureProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <View className="gap-2.5 py-1.5">
      {image && (
        <Touchable
          aria-label={t('images.openFullScreen')}
          className="-mx-gutter"
          onPress={() => setIsViewerOpen(true)}
        >
          <RemoteImage
            path={image.mediaUrl}
            displayWidth={width}
            placeholderColor={image.dominantColor}
            style={{ aspectRatio: getDisplayAspectRatio(image) }}
          />
        </Touchable>
      )}
      {caption.length > 0 && <TextBlock type="caption" content={caption} className="text-center" />}
      {image && isViewerOpen && (
        <ImageViewer
          image={image}
          caption={getPlainText(caption, '[…]')}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}
