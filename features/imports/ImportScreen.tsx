import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { PosterCarouselSkeleton } from '@/components/PosterCarouselSkeleton';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { isUnavailableError } from '@/lib/api/ApiError';

import { FailureStep } from './FailureStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { getImportQueryOptions } from './queries';
import { SummaryStep } from './SummaryStep';

function ImportSkeleton() {
  return (
    <View className="gap-gap">
      <Skeleton className="h-8 w-3/5 rounded-md" />
      <Skeleton className="mb-2 h-4 w-2/5 rounded-md" />
      <Skeleton className="h-52 rounded-card" />
      <PosterCarouselSkeleton />
    </View>
  );
}

export function ImportScreen({ importId }: { importId: string }) {
  const query = useQuery(getImportQueryOptions(importId));
  const detail = query.data;

  if (!detail || isUnavailableError(query.error)) {
    return (
      <ScreenLayout isScrollable header={<ScreenHeader />}>
        <QueryView query={query} skeleton={<ImportSkeleton />}>
          {() => null}
        </QueryView>
      </ScreenLayout>
    );
  }
  if (detail.failure) {
    return <FailureStep importId={importId} failure={detail.failure} />;
  }
  if (detail.preview && detail.status === 'preview') {
    return <PreviewStep detail={detail} preview={detail.preview} />;
  }
  if (detail.preview && detail.status === 'completed') {
    return <SummaryStep detail={detail} preview={detail.preview} />;
  }
  return <ProgressStep detail={detail} />;
}
