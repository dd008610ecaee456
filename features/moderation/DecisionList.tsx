import { useInfiniteQuery } from '@tanstack/react-query';

import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { DecisionRow } from './DecisionRow';
import { getDecisionsQueryOptions, type DecisionCollection } from './queries';

const EMPTY_ICONS = { suspensions: 'people-outline', decisions: 'time-outline' } as const;

export function DecisionList({ collection }: { collection: DecisionCollection }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getDecisionsQueryOptions(collection));

  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DecisionRow decision={item} />}
      ItemSeparatorComponent={Divider}
      skeleton={<RowListSkeleton image="avatar" />}
      emptyView={
        <EmptyView
          icon={EMPTY_ICONS[collection]}
          title={t(`moderation.${collection}.emptyTitle`)}
          message={t(`moderation.${collection}.emptyMessage`)}
        />
      }
    />
  );
}
