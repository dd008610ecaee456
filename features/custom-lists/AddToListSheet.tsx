import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { SectionTitle } from '@/components/SectionTitle';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { ListsVisitorView } from '@/features/lists/ListsVisitorView';
import { useTitleSummary } from '@/features/titles/useTitleSummary';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { saveOpenedTitle } from '@/lib/titles/openedTitles';

import { MembershipRow } from './MembershipRow';
import { useListLimitGuard } from './useListLimitGuard';
import { useListMemberships } from './useListMemberships';

const SKELETON_ROW_COUNT = 3;

function ListOptions({ title }: { title: Schemas['TitleSummary'] }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const membershipsQuery = useListMemberships(title.id);
  const runWithinListLimit = useListLimitGuard();

  function openNewList() {
    saveOpenedTitle(title);
    closeSheet(() => router.push(`/lists/new?titleId=${title.id}`));
  }

  return (
    <>
      <SectionTitle
        title={t('customLists.membership.action')}
        subtitle={title.name}
        action={{ label: t('common.done'), onPress: () => closeSheet() }}
      />
      <Button
        variant="secondary"
        icon="add"
        label={t('customLists.newList')}
        className="my-2"
        onPress={() => runWithinListLimit(openNewList)}
      />
      <QueryView
        query={membershipsQuery}
        skeleton={<RowListSkeleton rowCount={SKELETON_ROW_COUNT} />}
      >
        {(memberships) =>
          memberships.map((membership) => (
            <MembershipRow key={membership.list.id} membership={membership} title={title} />
          ))
        }
      </QueryView>
    </>
  );
}

export function AddToListSheet({ titleId }: { titleId: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const titleQuery = useTitleSummary(titleId);

  return (
    <Sheet label={t('customLists.membership.action')}>
      {user ? (
        <QueryView query={titleQuery} skeleton={<RowListSkeleton rowCount={SKELETON_ROW_COUNT} />}>
          {(title) => <ListOptions title={title} />}
        </QueryView>
      ) : (
        <ListsVisitorView />
      )}
    </Sheet>
  );
}
