import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { UnavailableView } from '@/components/UnavailableView';
import { VideoPlayer } from '@/components/VideoPlayer';
import { getTitleQueryOptions } from '@/features/titles/queries';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { SimilarTitlesSection } from './SimilarTitlesSection';

function TrailerSkeleton() {
  return (
    <View className="gap-gap">
      <Skeleton className="-mx-gutter mb-2 aspect-video" />
      <Skeleton className="h-7 w-48 rounded-lg" />
      <Skeleton className="h-16 rounded-panel" />
    </View>
  );
}

function TrailerContent({ title }: { title: Schemas['Title'] }) {
  if (title.trailerUrl === null) {
    return <UnavailableView />;
  }
  return (
    <View className="gap-gap">
      <VideoPlayer path={title.trailerUrl} className="-mx-gutter mb-2 aspect-video" />
      <Text role="heading" variant="subheading">
        {title.name}
      </Text>
      {title.trailerCaption ? <Notice message={title.trailerCaption} /> : null}
      <Text color="foreground-muted">{title.synopsis}</Text>
      <SimilarTitlesSection title={title} />
    </View>
  );
}

export function TrailerScreen({ titleId }: { titleId: string }) {
  const { t } = useTranslation();
  const titleQuery = useQuery(getTitleQueryOptions(titleId));

  return (
    <ScreenLayout isScrollable header={<ScreenHeader title={t('titles.trailer')} />}>
      <QueryView query={titleQuery} skeleton={<TrailerSkeleton />}>
        {(title) => <TrailerContent title={title} />}
      </QueryView>
    </ScreenLayout>
  );
}
