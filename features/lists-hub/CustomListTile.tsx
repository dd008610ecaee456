import { router } from 'expo-router';
import { memo } from 'react';

import { Card } from '@/components/Card';
import { joinMetadata } from '@/components/joinMetadata';
import { PendingMarker } from '@/components/PendingMarker';
import { PosterStack } from '@/components/PosterStack';
import { Text } from '@/components/Text';
import { getTargetCount } from '@/features/custom-lists/templates';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { QueuedMutation } from '@/lib/offline/mutationDefinition';
import { useSyncStatus } from '@/lib/offline/useMutationQueue';

import { useListPreview } from './useListPreview';

function isMutationOfList({ payload }: QueuedMutation, listId: string): boolean {
  return (
    typeof payload === 'object' &&
    payload !== null &&
    'listId' in payload &&
    payload.listId === listId
  );
}

export const CustomListTile = memo(function CustomListTile({ list }: { list: Schemas['List'] }) {
  const { t } = useTranslation();
  const { itemCount, previewTitles } = useListPreview(list);
  const syncStatus = useSyncStatus((mutation) => isMutationOfList(mutation, list.id));
  const targetCount = getTargetCount(list);
  const metadata = joinMetadata([
    list.template === 'ranked' ? t('customLists.templates.ranked.name') : null,
    targetCount !== null && itemCount <= targetCount
      ? t('customLists.fraction', { value: itemCount, total: targetCount })
      : t('lists.titleCount', { count: itemCount }),
    list.isPublic ? null : t('lists.private'),
  ]);

  return (
    <Card
      tint="foreground-subtle"
      aria-label={`${list.name}, ${metadata}`}
      className="grow"
      onPress={() => router.push(`/lists/${list.id}`)}
    >
      <PosterStack titles={previewTitles} />
      <Text variant="rowTitle" numberOfLines={2} className="pb-0.5">
        {list.name}
      </Text>
      <Text variant="metadata">{metadata}</Text>
      {syncStatus !== 'synced' && <PendingMarker key={list.id} status={syncStatus} />}
    </Card>
  );
});
