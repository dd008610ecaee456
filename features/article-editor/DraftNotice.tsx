import { router } from 'expo-router';

import { Notice } from '@/components/Notice';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import { getErrorCodeMessage } from '@/lib/api/getErrorMessage';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useFailedMutations } from '@/lib/offline/useMutationQueue';

import type { Draft } from './draft';
import { isDraftSave } from './mutations';

/** Says why a save of `draft` failed on the server, or else that a moderator has hidden it. */
export function DraftNotice({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const failedSave = useFailedMutations().findLast((mutation) => isDraftSave(mutation, draft.id));

  if (failedSave?.failureCode) {
    return (
      <Notice
        tone="danger"
        message={getErrorCodeMessage(failedSave.failureCode)}
        action={{ label: t('sync.details'), onPress: () => router.push('/sheets/pending-edits') }}
      />
    );
  }
  return <HiddenNotice content={{ isHidden: draft.status === 'hidden' }} />;
}
