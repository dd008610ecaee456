import { router } from 'expo-router';
import { View } from 'react-native';

import { IconAction } from '@/components/IconAction';
import { AddToListAction } from '@/features/custom-lists/AddToListAction';
import { WriteReviewAction } from '@/features/reviews/WriteReviewAction';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

type TitleActionsProps = { title: Schemas['TitleSummary']; hasTrailer: boolean };

export function TitleActions({ title, hasTrailer }: TitleActionsProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-2">
      <WriteReviewAction title={title} />
      <AddToListAction title={title} />
      {hasTrailer && (
        <IconAction
          icon="play-circle-outline"
          label={t('titles.trailer')}
          onPress={() => router.push(`/titles/${title.id}/trailer`)}
        />
      )}
    </View>
  );
}
