import { Button } from '@/components/Button';
import { PendingMarker } from '@/components/PendingMarker';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { useShareContent } from '@/features/contents/useShareContent';
import { saveEdit } from '@/features/mutations/saveEdit';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { isMutationOfKind } from '@/lib/offline/mutationDefinition';
import { useSyncStatus } from '@/lib/offline/useMutationQueue';

import { getShareMessage } from './getShareMessage';
import { updateListMutation } from './mutations';

interface ListSharingSheetProps {
  list: Schemas['List'];
  onClose: () => void;
}

/** Sharing a private list also makes it public. */
export function ListSharingSheet({ list, onClose }: ListSharingSheetProps) {
  const { t } = useTranslation();
  const shareContent = useShareContent();
  const syncStatus = useSyncStatus(
    (mutation) =>
      isMutationOfKind(mutation, updateListMutation) && mutation.payload.listId === list.id,
  );

  function setIsPublic(isPublic: boolean) {
    saveEdit(updateListMutation, { listId: list.id, changes: { isPublic } });
  }

  function shareList() {
    if (!list.isPublic) setIsPublic(true);
    shareContent('list', list.id, getShareMessage(list, t));
  }

  return (
    <Sheet
      title={t('lists.sharing.heading')}
      footer={
        <Button
          icon="share-outline"
          label={t(list.isPublic ? 'lists.sharing.shareLink' : 'lists.sharing.publishAndShare')}
          onPress={shareList}
        />
      }
      onClose={onClose}
    >
      <SwitchRow
        label={t('lists.sharing.publicList')}
        description={t(
          list.isSystem ? 'lists.sharing.systemListHint' : 'lists.sharing.customListHint',
        )}
        value={list.isPublic}
        onChange={setIsPublic}
      />
      {syncStatus !== 'synced' && <PendingMarker status={syncStatus} />}
    </Sheet>
  );
}
