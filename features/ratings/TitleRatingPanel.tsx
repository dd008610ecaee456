import { useState } from 'react';
import { View } from 'react-native';

import { RatingInput } from '@/components/RatingInput';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { TitleSyncMarker } from '@/features/lists/TitleSyncMarker';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { openRatingSheet } from '@/lib/titles/titleNavigation';

import { rateTitle } from './actions';
import { useTitleScore } from './useTitleState';
import { WatchToggles } from './WatchToggles';

export function TitleRatingPanel({ title }: { title: Schemas['TitleSummary'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const score = useTitleScore(title.id);
  const [previewScore, setPreviewScore] = useState<number | null>(null);
  const displayedScore = previewScore ?? score;

  return (
    <View>
      <RatingInput
        score={score}
        onChange={(newScore) => rateTitle(title, newScore)}
        onPreview={setPreviewScore}
      />
      <View className="-mt-1.5 flex-row items-center justify-center gap-2">
        {displayedScore === null ? (
          <TextButton label={t('common.rate')} onPress={() => openRatingSheet(title)} />
        ) : (
          <Touchable className="min-h-touch justify-center" onPress={() => openRatingSheet(title)}>
            <Text variant="metadata">
              {t('ratings.yourRating', { score: format.formatScore(displayedScore) })}
            </Text>
          </Touchable>
        )}
        <TitleSyncMarker titleId={title.id} />
      </View>
      <WatchToggles title={title} />
    </View>
  );
}
