import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { joinMetadata } from '@/components/joinMetadata';
import { navigateBack } from '@/components/navigateBack';
import { PageHeading } from '@/components/PageHeading';
import { PageHeadingSkeleton } from '@/components/PageHeadingSkeleton';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionTitle } from '@/components/SectionTitle';
import { Skeleton } from '@/components/Skeleton';
import { UserRow } from '@/components/UserRow';
import { useScrollPadding } from '@/components/useScrollPadding';
import { getTitleQueryOptions } from '@/features/titles/queries';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { openPerson } from './personNavigation';

type Credit = Schemas['Credit'];
type PersonRow = { type: 'person'; credit: Credit; details: (string | null)[] };
type CreditsRow = PersonRow | { type: 'heading'; text: string };

/** Returns the heading and one row per person, or no rows if `credits` is empty. */
function createSectionRows(
  heading: string,
  credits: Credit[],
  getDetail: (credit: Credit) => string | null,
): CreditsRow[] {
  const rowsByPersonId = new Map<string, PersonRow>();
  for (const credit of credits) {
    const details = [...(rowsByPersonId.get(credit.personId)?.details ?? []), getDetail(credit)];
    rowsByPersonId.set(credit.personId, { type: 'person', credit, details });
  }
  return credits.length === 0
    ? []
    : [{ type: 'heading', text: heading }, ...rowsByPersonId.values()];
}

function renderRow({ item: row }: { item: CreditsRow }) {
  if (row.type === 'heading') {
    return <SectionTitle title={row.text} />;
  }
  return (
    <UserRow
      user={{ displayName: row.credit.personName }}
      subtitle={joinMetadata(row.details)}
      onPress={() => openPerson(row.credit)}
    />
  );
}

function CreditListSkeleton() {
  const { t } = useTranslation();

  return (
    <>
      <PageHeadingSkeleton title={t('people.castAndCrew')} />
      <Skeleton className="my-3 h-5 w-20 rounded-md" />
      <RowListSkeleton image="avatar" />
    </>
  );
}

function CreditList({ title }: { title: Schemas['Title'] }) {
  const { t } = useTranslation();
  const { getCrewRoleLabel } = useCatalogLabels();
  const scrollPadding = useScrollPadding();
  const rows = [
    ...createSectionRows(t('titles.cast'), title.cast, (credit) => credit.character),
    ...createSectionRows(t('titles.crew'), title.crew, (credit) => getCrewRoleLabel(credit.role)),
  ];

  return (
    <View className="-mx-gutter flex-1">
      <FlashList
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => row.type}
        contentContainerStyle={scrollPadding}
        ListHeaderComponent={
          <PageHeading
            title={t('people.castAndCrew')}
            subtitle={joinMetadata([title.name, title.year])}
          />
        }
        ListEmptyComponent={
          <EmptyView
            icon="people-outline"
            title={t('people.noCreditsTitle')}
            message={t('people.noCreditsMessage')}
            action={{ label: t('common.goBack'), onPress: navigateBack }}
          />
        }
      />
    </View>
  );
}

export function CastAndCrewScreen({ titleId }: { titleId: string }) {
  const titleQuery = useQuery(getTitleQueryOptions(titleId));

  return (
    <ScreenLayout header={<ScreenHeader />}>
      <QueryView query={titleQuery} skeleton={<CreditListSkeleton />}>
        {(title) => <CreditList title={title} />}
      </QueryView>
    </ScreenLayout>
  );
}
