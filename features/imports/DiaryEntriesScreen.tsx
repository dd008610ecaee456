import { useInfiniteQuery } from '@tanstack/react-query';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { PageHeading } from '@/components/PageHeading';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TitleRow } from '@/components/TitleRow';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { acceptDiaryEntries } from './actions';
import { NothingPendingView } from './NothingPendingView';
import { getDiaryEntriesQueryOptions } from './queries';

interface EntryRowProps {
  importId: string;
  entry: Schemas['DiaryImportEntry'];
}

function EntryRow({ importId, entry: { position, title, watchedOn } }: EntryRowProps) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const acceptance = useOnlineMutation({
    mutationFn: (entryPosition: number) => acceptDiaryEntries(importId, [entryPosition]),
  });

  return (
    <TitleRow
      title={title}
      subtitle={watchedOn ? formatCalendarDate(watchedOn) : undefined}
      trailing={
        <IconButton
          icon="add"
          label={t('imports.diary.addTitle', { name: title.name })}
          disabled={acceptance.isPending && acceptance.variables === position}
          onPress={() => acceptance.mutate(position)}
        />
      }
    />
  );
}

export function DiaryEntriesScreen({ importId }: { importId: string }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getDiaryEntriesQueryOptions(importId));
  const acceptance = useOnlineMutation({ mutationFn: () => acceptDiaryEntries(importId) });

  const footer = Boolean(query.data?.length) && (
    <Button
      label={t('imports.diary.addAll')}
      isLoading={acceptance.isPending}
      onPress={() => acceptance.mutate()}
    />
  );

  return (
    <ScreenLayout header={<ScreenHeader />} footer={footer}>
      <PagedList
        query={query}
        ListHeaderComponent={
          <PageHeading title={t('imports.diary.heading')} subtitle={t('imports.diary.subtitle')} />
        }
        keyExtractor={(entry) => String(entry.position)}
        renderItem={({ item }) => <EntryRow importId={importId} entry={item} />}
        skeleton={<RowListSkeleton />}
        emptyView={<NothingPendingView />}
      />
    </ScreenLayout>
  );
}
