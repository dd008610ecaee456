import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { showToast } from '@/components/showToast';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CardPreview } from './CardPreview';
import { ShareCard, type ShareCardProps } from './ShareCard';

function ShareButton({ cardRef }: { cardRef: RefObject<View | null> }) {
  const { t } = useTranslation();
  const { shareSheet, viewCapture } = useDeviceAdapters();
  const { closeSheet } = useSheet();

  function shareImage(uri: string) {
    shareSheet
      .shareFile({ uri, mimeType: 'image/png' })
      .catch(() => showToast({ message: t('imageSharing.failed') }));
  }

  const capture = useMutation({
    mutationFn: () => viewCapture.capturePng(cardRef),
    onSuccess: (uri) => closeSheet(() => shareImage(uri)),
  });

  return (
    <>
      {capture.isError && (
        <Notice tone="danger" message={t('imageSharing.failed')} className="mb-2" />
      )}
      <Button
        icon="share-outline"
        label={t('imageSharing.share')}
        isLoading={capture.isPending}
        onPress={() => capture.mutate()}
      />
    </>
  );
}

/** Previews `children` in a `ShareCard` and shares that card as a PNG. Works offline. */
export function ImageShareSheet({
  onClose,
  ...cardProps
}: ShareCardProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const cardRef = useRef<View>(null);

  return (
    <Sheet
      title={t('imageSharing.heading')}
      footer={<ShareButton cardRef={cardRef} />}
      onClose={onClose}
    >
      <CardPreview>
        <ShareCard ref={cardRef} {...cardProps} />
      </CardPreview>
    </Sheet>
  );
}
