import { router } from 'expo-router';

import { showToast } from '@/components/showToast';
import { translate } from '@/lib/i18n/translate';
import { mutationQueueStore } from '@/lib/offline/mutationQueue';

/** Announces each edit that fails. Returns the function that stops it. */
export function startFailureToasts(): () => void {
  return mutationQueueStore.subscribe(({ failedMutations }, previousState) => {
    if (failedMutations.length <= previousState.failedMutations.length) return;

    showToast({
      message: translate('sync.failedCount', { count: failedMutations.length }),
      action: {
        label: translate('sync.details'),
        onPress: () => router.navigate('/sheets/pending-edits'),
      },
    });
  });
}
