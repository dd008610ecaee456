import { useState } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '@/components/ButtonRow';
import { joinMetadata } from '@/components/joinMetadata';
import { PosterImage } from '@/components/PosterImage';
import { QueryView } from '@/components/QueryView';
import { RatingInput } from '@/components/RatingInput';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { AddToListRow } from '@/features/custom-lists/AddToListAction';
import { TitleSyncMarker } from '@/features/lists/TitleSyncMarker';
import { WriteReviewRow } from '@/features/reviews/WriteReviewAction';
import { useTitleSummary } from '@/features/titles/useTitleSummary';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { clearRating, rateTitle } from './actions';
import { useAverageRating } from './useRatingStats';
import { useTitleScore } from './useTitleState';
import { WatchDateRow } from './WatchDateRow';
import { WatchToggles } from './WatchToggles';

const POSTER_WIDTH = 52;
const STAR_SIZE = 44;

interface TitleProps {
  title: Schemas['TitleSummary'];
}

function TitleHeading({ title }: TitleProps) {
  const format = useFormatter();
  const avgRating = useAverageRating(title);
  const average = avgRating === null ? null : `★ ${format.formatScore(avgRating)}`;

  return (
    <View className="flex-row items-center gap-3.5">
      <PosterImage title={title} width={POSTER_WIDTH} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="section" numberOfLines={2}>
          {title.name}
        </Text>
        <Text variant="metadata">{joinMetadata([title.year, title.directorName, average])}</Text>
        <TitleSyncMarker titleId={title.id} />
      </View>
    </View>
  );
}

function ScoreField({ title }: TitleProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const score = useTitleScore(title.id);
  const [previewScore, setPreviewScore] = useState<number | null>(null);
  const displayedScore = previewScore ?? score;
  const scoreText = displayedScore === null ? null : format.formatScore(displayedScore);

  return (
    <View className="pt-4">
      <RatingInput
        score={score}
        starSize={STAR_SIZE}
        onChange={(newScore) => rateTitle(title, newScore)}
        onPreview={setPreviewScore}
      />
      <View className="min-h-touch flex-row items-center justify-center gap-2">
        <Text variant="metadata" className="shrink">
          {joinMetadata([scoreText, t('ratings.tapOrSlide')])}
        </Text>
        {score !== null && (
          <TextButton label={t('ratings.clear')} onPress={() => clearRating(title)} />
        )}
      </View>
    </View>
  );
}

function RatingSheetSkeleton() {
  return (
    <View className="gap-gap">
      <RowListSkeleton rowCount={1} />
      <Skeleton className="mb-4 h-10 w-64 self-center rounded-full" />
      <ButtonRow>
        <Skeleton className="h-button rounded-full" />
        <Skeleton className="h-button rounded-full" />
      </ButtonRow>
      <RowListSkeleton image={null} rowCount={3} />
    </View>
  );
}

export function RatingSheet({ titleId }: { titleId: string }) {
  const { t } = useTranslation();
  const titleQuery = useTitleSummary(titleId);

  return (
    <Sheet label={t('common.yourRating')}>
      <QueryView query={titleQuery} skeleton={<RatingSheetSkeleton />}>
        {(title) => (
          <>
            <TitleHeading title={title} />
            <ScoreField title={title} />
            <View className="gap-2.5">
              <WatchToggles title={title} />
              <View>
                <WatchDateRow title={title} />
                <WriteReviewRow title={title} />
                <AddToListRow title={title} />
              </View>
            </View>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
