import { useState } from 'react';
import { View } from 'react-native';

import { PageHeading } from '@/components/PageHeading';
import { PageHeadingSkeleton } from '@/components/PageHeadingSkeleton';
import { PosterCarouselSkeleton } from '@/components/PosterCarouselSkeleton';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { QuickRatingSheet } from '@/features/onboarding/QuickRatingSheet';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { GenreChart } from './GenreChart';
import { RadarVisitorView } from './RadarVisitorView';
import { RateMoreView } from './RateMoreView';
import { ShareRadarButton } from './ShareRadarButton';
import { Suggestions } from './Suggestions';
import { useRadar, type OwnRadar } from './useRadar';

function RadarSkeleton() {
  const { t } = useTranslation();

  return (
    <View>
      <PageHeadingSkeleton title={t('radar.heading')} />
      <Skeleton className="my-14 h-52 w-52 self-center rounded-full" />
      <PosterCarouselSkeleton />
    </View>
  );
}

function RadarContent({ radar }: { radar: OwnRadar }) {
  const { t } = useTranslation();

  return (
    <>
      <View className="pb-2">
        <PageHeading
          title={t('radar.heading')}
          subtitle={t('radar.subtitle', { count: radar.ratingCount })}
        />
        <GenreChart radar={radar} />
      </View>
      <Suggestions radar={radar} />
    </>
  );
}

export function RadarScreen() {
  const user = useCurrentUser();
  const radarQuery = useRadar();
  // Held here, so that the sheet can finish closing when a rating replaces `RateMoreView`.
  const [selectedTitle, setSelectedTitle] = useState<Schemas['TitleSummary'] | null>(null);

  if (!user) {
    return (
      <ScreenLayout isScrollable header={<ScreenHeader />}>
        <RadarVisitorView />
      </ScreenLayout>
    );
  }

  const hasChart = Boolean(radarQuery.data?.axes.length);
  const shareButton = radarQuery.data && hasChart && (
    <ShareRadarButton radar={radarQuery.data} user={user} />
  );

  return (
    <>
      <ScreenLayout
        isScrollable={hasChart}
        header={<ScreenHeader actions={shareButton} />}
        onRefresh={radarQuery.refetch}
      >
        <QueryView query={radarQuery} skeleton={<RadarSkeleton />}>
          {(radar) =>
            hasChart ? (
              <RadarContent radar={radar} />
            ) : (
              <RateMoreView radar={radar} onSelectTitle={setSelectedTitle} />
            )
          }
        </QueryView>
      </ScreenLayout>
      {selectedTitle && (
        <QuickRatingSheet title={selectedTitle} onClose={() => setSelectedTitle(null)} />
      )}
    </>
  );
}
