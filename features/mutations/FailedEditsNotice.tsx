import { router } from 'expo-router';

import { Notice } from '@/components/Notice';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useFailedMutations } from '@/lib/offline/useMutationQueue';

/** Links to the pending edits sheet while any edit has failed. */
export function FailedEditsNotice() {
  const { t } = useTranslation();
  const count = useFailedMutations().length;
  if (count === 0) return null;

  return (
    <Notice
      tone="danger"
      message={t('sync.failedCount', { count })}
      action={{ label: t('sync.details'), onPress: () => router.push('/sheets/pending-edits') }}
    />
  );
}
