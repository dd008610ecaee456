import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { Skeleton } from '@/components/Skeleton';

import { useLocalTimeFormatter } from './localTimes';
import type { DaySchedule } from './useDaySchedule';

type DayPickerProps = { schedule: DaySchedule; onSelect: (date: string) => void };

export function DayPicker({ schedule, onSelect }: DayPickerProps) {
  const { formatDay } = useLocalTimeFormatter();
  const { dates, today, selectedDate, isLoadingDates } = schedule;

  if (isLoadingDates) return <Skeleton className="my-1 h-9 rounded-full" />;

  return (
    <ChipRow>
      {dates.map((date) => (
        <FilterChip
          key={date}
          label={formatDay(date, today)}
          isSelected={date === selectedDate}
          onPress={() => onSelect(date)}
        />
      ))}
    </ChipRow>
  );
}
