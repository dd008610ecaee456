import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { joinMetadata } from '@/components/joinMetadata';
import { PagedList } from '@/components/PagedList';
import { PageHeading } from '@/components/PageHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { TitleRow } from '@/components/TitleRow';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { chooseEntryTitle } from './actions';
import { NothingPendingView } from './NothingPendingView';
import { getAmbiguousEntriesQueryOptions } from './queries';

interface EntryCardProps {
  importId: string;
  entry: Schemas['AmbiguousImportEntry'];
}

function EntryCard({ importId, entry: { position, name, year, candidates } }: EntryCardProps) {
  const { t } = useTranslation();
  const choice = useOnlineMutation({
    mutationFn: (body: { position: number; titleId: string | null }) =>
      chooseEntryTitle(importId, body),
  });
  // The list reuses this component for other entries.
  const isSaving = choice.isPending && choice.variables?.position === position;

  function chooseTitle(titleId: string | null) {
    if (!isSaving) choice.mutate({ position, titleId });
  }

  return (
    <Card className={`mt-gap pb-1 ${isSaving ? 'opacity-40' : ''}`}>
      <Text variant="overline">{t('imports.ambiguous.source')}</Text>
      <Text role="heading" variant="section" className="pb-1">
        {joinMetadata([name, year])}
      </Text>
      {candidates.map((title) => (
        <TitleRow
          key={title.id}
          title={title}
          isSelected={isSaving && choice.variables?.titleId === title.id}
          onPress={() => chooseTitle(title.id)}
        />
      ))}
      <View className="mt-1.5 items-start border-t border-divider">
        <TextButton label={t('imports.ambiguous.addNew')} onPress={() => chooseTitle(null)} />
      </View>
    </Card>
  );
}

function EntryCardsSkeleton() {
  return (
    <>
      <Skeleton className="mt-gap h-52 rounded-card" />
      <Skeleton className="mt-gap h-52 rounded-card" />
    </>
  );
}

export function AmbiguousEntriesScreen({ importId }: { importId: string }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getAmbiguousEntriesQueryOptions(importId));

  return (
    <ScreenLayout header={<ScreenHeader />}>
      <PagedList
        query={query}
        ListHeaderComponent={
          <PageHeading
            title={t('imports.ambiguous.heading')}
            subtitle={t('imports.ambiguous.subtitle')}
          />
        }
        keyExtractor={(entry) => String(entry.position)}
        renderItem={({ item }) => <EntryCard importId={importId} entry={item} />}
        skeleton={<EntryCardsSkeleton />}
        emptyView={<NothingPendingView />}
      />
    </ScreenLayout>
  );
}
