import { EmptyView } from '@/components/EmptyView';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useFailedMutations, usePendingMutations } from '@/lib/offline/useMutationQueue';

import { findMutationDefinition } from './mutationRegistry';
import { QueuedEditRow } from './QueuedEditRow';

/** The sheet is not virtualized, and a queue can hold a thousand edits. */
const MAX_ROW_COUNT = 30;

export function PendingEditsSheet() {
  const { t } = useTranslation();
  const failedMutations = useFailedMutations();
  const pendingMutations = usePendingMutations();
  const mutations = [...failedMutations, ...pendingMutations];
  const hiddenCount = mutations.length - MAX_ROW_COUNT;

  if (mutations.length === 0) {
    return (
      <Sheet label={t('sync.heading')}>
        <EmptyView
          icon="cloud-done-outline"
          title={t('sync.syncedHeading')}
          message={t('sync.syncedMessage')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('sync.heading')}>
      <Text color="foreground-muted" className="pb-4">
        {pendingMutations.length > 0
          ? t('sync.pendingHint')
          : t('sync.failedCount', { count: failedMutations.length })}
      </Text>
      {mutations.slice(0, MAX_ROW_COUNT).map((mutation) => (
        <QueuedEditRow
          key={mutation.id}
          mutation={mutation}
          definition={findMutationDefinition(mutation.kind)}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="metadata">{t('sync.hiddenCount', { count: hiddenCount })}</Text>
      )}
    </Sheet>
  );
}
