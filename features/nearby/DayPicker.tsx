import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';

import { useLocalTimeFormatter } from './localTimes';
import type { DaySchedule } from './useDaySchedule';

type DayPickerProps = { schedule: DaySchedule; onSelect: (date: string) => void };

export function DayPicker({ schedule: { dates, today, selectedDate }, onSelect }: DayPickerProps) {
  const { formatDay } = useLocalTimeFormatter();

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
