import { Button } from '@/components/Button';
import { PendingMarker } from '@/components/PendingMarker';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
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

function setIsPublic(listId: string, isPublic: boolean): void {
  saveEdit(updateListMutation, { listId, changes: { isPublic } });
}

/** Sharing a private list also makes it public. */
function ShareButton({ list }: { list: Schemas['List'] }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const shareContent = useShareContent();

  function shareList() {
    if (!list.isPublic) setIsPublic(list.id, true);
    closeSheet(() => shareContent('list', list.id, getShareMessage(list, t)));
  }

  return (
    <Button
      icon="share-outline"
      label={t(list.isPublic ? 'lists.sharing.shareLink' : 'lists.sharing.publishAndShare')}
      onPress={shareList}
    />
  );
}

export function ListSharingSheet({ list, onClose }: ListSharingSheetProps) {
  const { t } = useTranslation();
  const syncStatus = useSyncStatus(
    (mutation) =>
      isMutationOfKind(mutation, updateListMutation) && mutation.payload.listId === list.id,
  );

  return (
    <Sheet
      title={t('lists.sharing.heading')}
      footer={<ShareButton list={list} />}
      onClose={onClose}
    >
      <SwitchRow
        label={t('lists.sharing.publicList')}
        description={t(
          list.isSystem ? 'lists.sharing.systemListHint' : 'lists.sharing.customListHint',
        )}
        value={list.isPublic}
        onChange={(isPublic) => setIsPublic(list.id, isPublic)}
      />
      {syncStatus !== 'synced' && <PendingMarker status={syncStatus} />}
    </Sheet>
  );
}
