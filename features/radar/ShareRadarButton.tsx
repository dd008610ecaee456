import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { ImageShareSheet } from '@/features/image-sharing/ImageShareSheet';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { Radar } from './computeRadar';
import { GenreChart } from './GenreChart';

export function ShareRadarButton({ radar, user }: { radar: Radar; user: Schemas['UserSummary'] }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('common.share')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ImageShareSheet
          title={t('radar.shareHeading')}
          subtitle={t('radar.shareSubtitle', { count: radar.ratingCount })}
          author={user}
          onClose={() => setIsSheetOpen(false)}
        >
          <GenreChart isStatic radar={radar} />
        </ImageShareSheet>
      )}
    </>
  );
}
