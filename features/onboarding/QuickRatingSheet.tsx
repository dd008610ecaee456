import { useState } from 'react';
import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { PosterImage } from '@/components/PosterImage';
import { RatingInput } from '@/components/RatingInput';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { clearRating, rateTitle } from '@/features/ratings/actions';
import { useTitleScore } from '@/features/ratings/useTitleState';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

const POSTER_WIDTH = 96;

type Title = Schemas['TitleSummary'];

function QuickRatingForm({ title }: { title: Title }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const score = useTitleScore(title.id);
  const [wasRated] = useState(score !== null);

  function saveScore(nextScore: number) {
    rateTitle(title, nextScore);
    closeSheet();
  }

  function removeScore() {
    clearRating(title);
    closeSheet();
  }

  return (
    <View className="items-center gap-2">
      <PosterImage title={title} width={POSTER_WIDTH} />
      <View className="gap-0.5 py-1">
        <Text role="heading" variant="section" className="text-center">
          {title.name}
        </Text>
        <Text variant="metadata" className="text-center">
          {joinMetadata([title.year, t(`common.titleKinds.${title.kind}`)])}
        </Text>
      </View>
      <RatingInput score={score} onChange={saveScore} />
      {wasRated ? (
        <TextButton label={t('onboarding.taste.clearRating')} onPress={removeScore} />
      ) : (
        <TextButton label={t('onboarding.taste.notSeen')} onPress={() => closeSheet()} />
      )}
    </View>
  );
}

/** Closes as soon as a score is selected, so that rating a title takes two taps. */
export function QuickRatingSheet({ title, onClose }: { title: Title; onClose: () => void }) {
  return (
    <Sheet label={title.name} onClose={onClose}>
      <QuickRatingForm title={title} />
    </Sheet>
  );
}
