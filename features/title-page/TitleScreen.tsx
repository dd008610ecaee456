import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { ArtworkBackdrop } from '@/components/ArtworkBackdrop';
import { ArtworkLayout } from '@/components/ArtworkLayout';
import { QueryView } from '@/components/QueryView';
import { TitleRatingPanel } from '@/features/ratings/TitleRatingPanel';
import { getTitleQueryOptions } from '@/features/titles/queries';
import { useTitleSummary } from '@/features/titles/useTitleSummary';

import { ShareTitleButton } from './ShareTitleButton';
import { TitleActions } from './TitleActions';
import { TitleHero } from './TitleHero';
import { TitlePageSkeleton, TitleSectionsSkeleton } from './TitlePageSkeleton';
import { TitleSections } from './TitleSections';

const BACKDROP_HEIGHT = 300;

/** The top of the page renders from the pressed poster's summary while the detail loads. */
export function TitleScreen({ titleId }: { titleId: string }) {
  const summaryQuery = useTitleSummary(titleId);
  const detailQuery = useQuery(getTitleQueryOptions(titleId));
  const summary = summaryQuery.data;

  return (
    <ArtworkLayout
      title={summary?.name}
      actions={summary && <ShareTitleButton title={summary} />}
      backdrop={
        summary && (
          <ArtworkBackdrop
            path={detailQuery.data?.backgroundUrl}
            placeholderColor={summary.dominantColor}
            height={BACKDROP_HEIGHT}
          />
        )
      }
    >
      <QueryView query={summaryQuery} skeleton={<TitlePageSkeleton />}>
        {(title) => (
          <View className="gap-2">
            <TitleHero title={title} />
            <TitleRatingPanel title={title} />
            {/* Shown offline too, but not during the first fetch: Trailer would shift the row. */}
            {!detailQuery.isLoading && (
              <TitleActions title={title} hasTrailer={Boolean(detailQuery.data?.trailerUrl)} />
            )}
            <QueryView query={detailQuery} skeleton={<TitleSectionsSkeleton />}>
              {(detail) => <TitleSections title={detail} />}
            </QueryView>
          </View>
        )}
      </QueryView>
    </ArtworkLayout>
  );
}
