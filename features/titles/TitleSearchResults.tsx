import { Fragment, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { AddTitlePrompt } from './AddTitlePrompt';
import { useTitleSearch } from './useTitleSearch';

type TitleSearchResultsProps = {
  searchText: string;
  renderTitle: (title: Schemas['TitleSummary']) => ReactElement;
  onAddTitle: () => void;
};

/** The best matches for `searchText`, in every state. The parent provides the scrolling. */
export function TitleSearchResults({
  searchText,
  renderTitle,
  onAddTitle,
}: TitleSearchResultsProps) {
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
          {search.hasNextPage && (
            <Button
              label={t('search.showMore')}
              variant="link"
              isLoading={search.isFetchingNextPage}
              onPress={() => search.fetchNextPage()}
            />
          )}
          <AddTitlePrompt hasResults={titles.length > 0} onPress={onAddTitle} />
        </>
      )}
    </QueryView>
  );
}
