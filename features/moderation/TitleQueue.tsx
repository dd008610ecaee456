import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { joinMetadata } from '@/components/joinMetadata';
import { PagedList } from '@/components/PagedList';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Text } from '@/components/Text';
import { TitleRow } from '@/components/TitleRow';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { approveTitle, mergeTitle } from './actions';
import { MergeTargetSheet } from './MergeTargetSheet';
import { pendingTitlesQueryOptions } from './queries';
import { RowShiftGuard } from './RowShiftGuard';
import { useDecision } from './useDecision';

function formatTitleName({ name, year }: Schemas['TitleSummary']): string {
  return year === null ? name : `${name} (${year})`;
}

function TitleButtons({ title }: { title: Schemas['TitleSummary'] }) {
  const { t } = useTranslation();
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  const [mergeTarget, setMergeTarget] = useState<Schemas['TitleSummary'] | null>(null);
  const approval = useDecision(approveTitle);
  const merge = useDecision((targetId: string) => mergeTitle(title.id, targetId));

  return (
    <>
      <ButtonRow>
        <Button
          label={t('moderation.merge.action')}
          icon="git-merge-outline"
          variant="secondary"
          size="small"
          isLoading={merge.isPending}
          disabled={approval.isPending}
          onPress={() => setIsChoosingTarget(true)}
        />
        <Button
          label={t('moderation.titles.approve')}
          icon="checkmark"
          variant="success"
          size="small"
          isLoading={approval.isPending}
          disabled={merge.isPending}
          onPress={() => approval.mutate(title.id)}
        />
      </ButtonRow>
      {isChoosingTarget && (
        <MergeTargetSheet
          source={title}
          onSelect={setMergeTarget}
          onClose={() => setIsChoosingTarget(false)}
        />
      )}
      {mergeTarget && (
        <ConfirmSheet
          isDestructive
          title={t('moderation.merge.title', { target: formatTitleName(mergeTarget) })}
          message={t('moderation.merge.message', { source: formatTitleName(title) })}
          confirmLabel={t('moderation.merge.action')}
          onConfirm={() => merge.mutate(mergeTarget.id)}
          onClose={() => setMergeTarget(null)}
        />
      )}
    </>
  );
}

export function TitleQueue() {
  const { t } = useTranslation();
  const format = useFormatter();
  const query = useInfiniteQuery(pendingTitlesQueryOptions);

  return (
    <RowShiftGuard rows={query.data}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View testID="pending-title" className="py-2">
            <TitleRow title={item.title}>
              <Text variant="metadata">
                {joinMetadata([
                  t('moderation.titles.submitterCount', { count: item.submitterCount }),
                  format.formatRelativeTime(item.createdAt),
                  item.claimedImdbId,
                ])}
              </Text>
            </TitleRow>
            {/* The key closes an open sheet when the list recycles this row for another title. */}
            <TitleButtons key={item.id} title={item.title} />
          </View>
        )}
        ItemSeparatorComponent={Divider}
        skeleton={<RowListSkeleton />}
        emptyView={
          <EmptyView
            icon="film-outline"
            title={t('moderation.titles.emptyTitle')}
            message={t('moderation.titles.emptyMessage')}
          />
        }
      />
    </RowShiftGuard>
  );
}
