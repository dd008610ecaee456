import { ScrollView } from 'react-native';

import { AverageRating } from '@/components/AverageRating';
import { TitleRow } from '@/components/TitleRow';
import { useScrollPadding } from '@/components/useScrollPadding';
import { TitleSearchResults } from '@/features/titles/TitleSearchResults';

export function SearchResults({ searchText }: { searchText: string }) {
  const scrollPadding = useScrollPadding();

  return (
    <ScrollView
      className="-mx-gutter"
      contentContainerStyle={scrollPadding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <TitleSearchResults
        searchText={searchText}
        renderTitle={(title) => (
          <TitleRow title={title} trailing={<AverageRating average={title.avgRating} />} />
        )}
      />
    </ScrollView>
  );
}
