import { useInfiniteQuery } from '@tanstack/react-query';

import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { SEARCH_DEBOUNCE_MS } from '@/features/titles/useTitleSearch';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CommunityCard } from './CommunityCard';
import { openNewCommunity } from './communityNavigation';
import { CommunityRow } from './CommunityRow';
import { CommunityCardsSkeleton } from './CommunitySkeletons';
import { allCommunitiesQueryOptions, getCommunitySearchQueryOptions } from './queries';

function NoCommunitiesView({ listName }: { listName: 'discover' | 'search' }) {
  const { t } = useTranslation();

  return (
    <EmptyView
      icon="people-outline"
      title={t(`communities.empty.${listName}.title`)}
      message={t(`communities.empty.${listName}.message`)}
      action={{ label: t('communities.form.create'), onPress: openNewCommunity }}
    />
  );
}

export function CommunityDirectory() {
  const query = useInfiniteQuery(allCommunitiesQueryOptions);

  return (
    <PagedList
      query={query}
      keyExtractor={(community) => community.id}
      renderItem={({ item }) => <CommunityCard community={item} />}
      skeleton={<CommunityCardsSkeleton />}
      emptyView={<NoCommunitiesView listName="discover" />}
    />
  );
}

export function CommunityMatches({ searchText }: { searchText: string }) {
  const debouncedText = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const query = useInfiniteQuery(getCommunitySearchQueryOptions(debouncedText));

  return (
    <PagedList
      query={query}
      keyExtractor={(community) => community.id}
      renderItem={({ item }) => <CommunityRow community={item} />}
      skeleton={<RowListSkeleton image="avatar" />}
      emptyView={<NoCommunitiesView listName="search" />}
    />
  );
}
