import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Notice } from '@/components/Notice';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ShareCard, type ShareCardProps } from './ShareCard';

/** Previews `children` in a `ShareCard` and shares that card as a PNG. Works offline. */
export function ImageShareSheet({
  onClose,
  ...cardProps
}: ShareCardProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { shareSheet } = useDeviceAdapters();
  const cardRef = useRef<View>(null);

  const sharing = useMutation({
    mutationFn: async () => {
      // The file is not released, because the receiving app may read it later. The library deletes
      // its temporary files when the app exits.
      const uri = await captureRef(cardRef, { format: 'png' });
      await shareSheet.shareFile({ uri, mimeType: 'image/png' });
    },
  });

  const footer = (
    <>
      {sharing.isError && (
        <Notice tone="danger" message={t('imageSharing.failed')} className="mb-2" />
      )}
      <Button
        icon="share-outline"
        label={t('imageSharing.share')}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </>
  );

  return (
    <Sheet title={t('imageSharing.heading')} footer={footer} onClose={onClose}>
      {/* The corners are rounded outside the card, so the image has no transparent pixels. */}
      <View className="mt-1 overflow-hidden rounded-card border border-outline">
        <ShareCard ref={cardRef} {...cardProps} />
      </View>
    </Sheet>
  );
}
