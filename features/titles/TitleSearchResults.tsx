import { Fragment, type ReactElement } from 'react';

import { EmptyView } from '@/components/EmptyView';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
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
          {search.isLocal && <Notice message={t('search.localResults')} className="mb-2" />}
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
