import { ChipRow } from '@/components/ChipRow';
import { ChipRowSkeleton } from '@/components/ChipRowSkeleton';
import { FilterChip } from '@/components/FilterChip';

import { useLocalTimeFormatter } from './localTimes';
import type { DaySchedule } from './useDaySchedule';

type DayPickerProps = { schedule: DaySchedule; onSelect: (date: string) => void };

export function DayPicker({ schedule, onSelect }: DayPickerProps) {
  const { formatDay } = useLocalTimeFormatter();
  const { dates, today, selectedDate, isLoadingDates } = schedule;

  if (isLoadingDates) return <ChipRowSkeleton />;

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
