import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { AverageRating } from '@/components/AverageRating';
import { TitleRow } from '@/components/TitleRow';
import { useScrollPadding } from '@/components/useScrollPadding';
import { TitleSearchResults } from '@/features/titles/TitleSearchResults';
import { requireSignIn } from '@/lib/auth/requireSignIn';

export function SearchResults({ searchText }: { searchText: string }) {
  const scrollPadding = useScrollPadding();

  function openAddTitleSheet() {
    requireSignIn(() => router.push({ pathname: '/sheets/add-title', params: { searchText } }));
  }

  return (
    <ScrollView
      className="-mx-gutter"
      contentContainerStyle={scrollPadding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <TitleSearchResults
        searchText={searchText}
        onAddTitle={openAddTitleSheet}
        renderTitle={(title) => (
          <TitleRow title={title} trailing={<AverageRating average={title.avgRating} />} />
        )}
      />
    </ScrollView>
  );
}
