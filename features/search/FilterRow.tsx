import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { FilterChip } from '@/components/FilterChip';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { RESULT_TYPES, type SearchFilter } from './queries';

const FILTERS: SearchFilter[] = ['all', ...RESULT_TYPES];
/** Leaves the preceding chip in view. */
const SELECTED_CHIP_INSET = 120;

type FilterRowProps = { filter: SearchFilter; onChange: (filter: SearchFilter) => void };

export function FilterRow({ filter: selectedFilter, onChange }: FilterRowProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<SearchFilter, number>());

  // See all may select a chip that is beyond the edge of the screen.
  useEffect(() => {
    const chipOffset = chipOffsetsRef.current.get(selectedFilter) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, chipOffset - SELECTED_CHIP_INSET) });
  }, [selectedFilter]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter pb-1"
    >
      {FILTERS.map((filter) => (
        <FilterChip
          key={filter}
          role="radio"
          label={t(`search.filters.${filter}`)}
          isSelected={filter === selectedFilter}
          onLayout={({ nativeEvent }) => chipOffsetsRef.current.set(filter, nativeEvent.layout.x)}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}
