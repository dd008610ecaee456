import { useState } from 'react';

import { Button } from '@/components/Button';
import { PendingMarker } from '@/components/PendingMarker';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/showToast';
import { SwitchRow } from '@/components/SwitchRow';
import { saveEdit } from '@/features/mutations/saveEdit';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { getShareUrl } from '@/lib/api/getShareUrl';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { isMutationOfKind } from '@/lib/offline/mutationDefinition';
import { useSyncStatus } from '@/lib/offline/useMutationQueue';

import { updateListMutation } from './mutations';
import { getListName } from './systemLists';
import { useOwnLists } from './useOwnLists';

/** Shows whether one of the user's lists is public, and opens the sheet that shares it. */
export function ListSharingButton({ listId }: { listId: string }) {
  const { t } = useTranslation();
  const { shareSheet } = useDeviceAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const list = useOwnLists().data?.find(({ id }) => id === listId);
  const syncStatus = useSyncStatus(
    (mutation) =>
      isMutationOfKind(mutation, updateListMutation) && mutation.payload.listId === listId,
  );
  if (!list) return null;

  const { isPublic } = list;
  const visibilityLabel = t(isPublic ? 'lists.public' : 'lists.private');
  const message = t('lists.sharing.message', {
    list: getListName(list, t),
    name: list.author.displayName,
  });

  function setIsPublic(value: boolean) {
    saveEdit(updateListMutation, { listId, changes: { isPublic: value } });
  }

  function shareList() {
    if (!isPublic) setIsPublic(true);
    shareSheet
      .shareLink({ message, url: getShareUrl(`/lists/${listId}`) })
      .catch((error: unknown) => showToast({ message: getErrorMessage(error) }));
  }

  return (
    <>
      <Button
        size="small"
        variant="outline"
        icon={isPublic ? 'globe-outline' : 'lock-closed-outline'}
        label={visibilityLabel}
        aria-label={t('lists.sharing.current', { visibility: visibilityLabel })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('lists.sharing.heading')}
          footer={
            <Button
              icon="share-outline"
              label={t(isPublic ? 'lists.sharing.shareLink' : 'lists.sharing.publishAndShare')}
              onPress={shareList}
            />
          }
          onClose={() => setIsOpen(false)}
        >
          <SwitchRow
            label={t('lists.sharing.publicList')}
            description={t('lists.sharing.publicListHint')}
            value={isPublic}
            onChange={setIsPublic}
          />
          {syncStatus !== 'synced' && <PendingMarker status={syncStatus} />}
        </Sheet>
      )}
    </>
  );
}
