import { router } from 'expo-router';

import { TitleSearchResults } from '@/features/titles/TitleSearchResults';
import { requireSignIn } from '@/lib/auth/requireSignIn';

import { ResultRow } from './ResultRow';
import { ResultsScrollView } from './ResultsScrollView';

export function openAddTitleSheet(searchText: string): void {
  requireSignIn(() => router.push({ pathname: '/sheets/add-title', params: { searchText } }));
}

export function TitleResults({ query }: { query: string }) {
  return (
    <ResultsScrollView>
      <TitleSearchResults
        searchText={query}
        onAddTitle={() => openAddTitleSheet(query)}
        renderTitle={(title) => <ResultRow type="titles" result={title} />}
      />
    </ResultsScrollView>
  );
}
