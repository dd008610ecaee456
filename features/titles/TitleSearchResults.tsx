import { Fragment, type ReactElement } from 'react';

import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useTitleSearch } from './useTitleSearch';

type TitleSearchResultsProps = {
  searchText: string;
  renderTitle: (title: Schemas['TitleSummary']) => ReactElement;
};

/** The best matches for `searchText`, in every state. The parent provides the scrolling. */
export function TitleSearchResults({ searchText, renderTitle }: TitleSearchResultsProps) {
  const { t } = useTranslation();
  const search = useTitleSearch(searchText);

  return (
    <QueryView query={search} skeleton={<RowListSkeleton />}>
      {(titles) => (
        <>
          {search.isLocal && (
            <Text variant="metadata" className="py-1">
              {t('search.localResults')}
            </Text>
          )}
          {titles.map((title) => (
            <Fragment key={title.id}>{renderTitle(title)}</Fragment>
          ))}
          {titles.length === 0 && (
            <EmptyView
              icon="search-outline"
              title={t('search.emptyTitle')}
              message={t('search.emptyMessage')}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
