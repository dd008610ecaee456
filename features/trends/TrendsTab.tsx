import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useScrollPadding } from '@/components/useScrollPadding';
import { useShouldShowSkeleton } from '@/components/useShouldShowSkeleton';
import { useTabPressScroll } from '@/features/feed/useTabPressScroll';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getTrendsQueryOptions } from './queries';
import { RecapView } from './RecapView';
import { TrendRowsSkeleton } from './TrendRow';
import { WeekHeading } from './WeekHeading';

export function TrendsTab({ isSelected }: { isSelected: boolean }) {
  const { t } = useTranslation();
  const scrollPadding = useScrollPadding();
  const scrollRef = useRef<ScrollView>(null);
  useTabPressScroll(scrollRef, isSelected);

  const [pastWeekOf, setPastWeekOf] = useState<string>();
  const latestQuery = useQuery(getTrendsQueryOptions());
  const query = useQuery(getTrendsQueryOptions(pastWeekOf));
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }));

  const isHeadingLoading = useShouldShowSkeleton(latestQuery);
  const weeks = latestQuery.data?.weeks ?? [];
  const weekOf = pastWeekOf ?? weeks[0];
  const previousWeekOf = weeks.find((week) => weekOf !== undefined && week < weekOf);

  function selectWeek(week: string) {
    setPastWeekOf(week === weeks[0] ? undefined : week);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <View className="-mx-gutter flex-1">
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={{ flexGrow: 1, ...scrollPadding }}
        refreshControl={refreshControl}
      >
        {isHeadingLoading && <Skeleton className="mb-3 mt-5 h-12 w-4/5 rounded-md" />}
        {weekOf !== undefined && (
          <WeekHeading weeks={weeks} weekOf={weekOf} onSelect={selectWeek} />
        )}
        <QueryView query={query} skeleton={<TrendRowsSkeleton />}>
          {({ recap }) => <RecapView recap={recap} />}
        </QueryView>
        {query.data && previousWeekOf !== undefined && (
          <Button
            variant="outline"
            icon="calendar-outline"
            label={t('trends.previousWeek')}
            className="mt-gap"
            onPress={() => selectWeek(previousWeekOf)}
          />
        )}
      </ScrollView>
    </View>
  );
}
