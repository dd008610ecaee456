import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRefreshControl } from '@/components/useRefreshControl';
import { useScrollPadding } from '@/components/useScrollPadding';

import { DayPicker } from './DayPicker';
import { EmptySchedule } from './EmptySchedule';
import { TheaterSkeleton } from './ListingSkeletons';
import { TheaterSection } from './TheaterSection';
import type { DaySchedule } from './useDaySchedule';

type TheaterListProps = {
  header: ReactNode;
  schedule: DaySchedule;
  onSelectDate: (date: string) => void;
};

export function TheaterList({ header, schedule, onSelectDate }: TheaterListProps) {
  const scrollPadding = useScrollPadding();
  const refreshControl = useRefreshControl(schedule.refetchSchedule);

  return (
    <View className="-mx-gutter flex-1">
      <FlashList
        data={schedule.theaters}
        keyExtractor={(theater) => theater.id}
        renderItem={({ item }) => <TheaterSection theater={item} />}
        contentContainerStyle={{ flexGrow: 1, ...scrollPadding }}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View className="pb-2.5">
            {header}
            <DayPicker schedule={schedule} onSelect={onSelectDate} />
          </View>
        }
        ListEmptyComponent={<EmptySchedule schedule={schedule} skeleton={<TheaterSkeleton />} />}
      />
    </View>
  );
}
