import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { QueuedMutation } from '@/lib/offline/mutationDefinition';
import { usePendingMutations, useSyncStatus } from '@/lib/offline/useMutationQueue';

import type { AutosaveStatus } from './useAutosave';

/** A save that the server has not confirmed within this time shows as saved on the device. */
const SYNC_TIMEOUT_MS = 3_000;

const SAVE_STATUSES = {
  saved: { icon: 'cloud-done-outline', color: 'foreground-subtle' },
  saving: { icon: 'cloud-upload-outline', color: 'foreground-subtle' },
  savedOnDevice: { icon: 'phone-portrait-outline', color: 'accent' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
} as const;

interface SaveIndicatorProps {
  autosaveStatus: AutosaveStatus;
  /** Selects the queued saves of this draft. */
  isDraftMutation: (mutation: QueuedMutation) => boolean;
}

function useSaveStatus({ autosaveStatus, isDraftMutation }: SaveIndicatorProps) {
  const isOnline = useIsOnline();
  const syncStatus = useSyncStatus(isDraftMutation);
  const oldestPendingId = usePendingMutations(isDraftMutation)[0]?.id;
  const hasSyncTimedOut = useDebouncedValue(oldestPendingId, SYNC_TIMEOUT_MS) === oldestPendingId;

  if (autosaveStatus === 'failed') return 'failed';
  if (autosaveStatus === 'unsaved') return 'saving';
  if (syncStatus === 'synced') return 'saved';
  return syncStatus === 'pending' && isOnline && !hasSyncTimedOut ? 'saving' : 'savedOnDevice';
}

/** For the `center` of a `ScreenHeader`. Not a live region, because it changes while typing. */
export function SaveIndicator(props: SaveIndicatorProps) {
  const { t } = useTranslation();
  const saveStatus = useSaveStatus(props);
  const { icon, color } = SAVE_STATUSES[saveStatus];

  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name={icon} size={16} color={color} />
      <Text variant="metadata" color={color} numberOfLines={2} className="shrink">
        {t(`drafts.${saveStatus}`)}
      </Text>
    </View>
  );
}
