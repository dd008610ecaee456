import { joinMetadata } from '@/components/joinMetadata';
import { PendingMarker } from '@/components/PendingMarker';
import { Text } from '@/components/Text';
import { TitleRow } from '@/components/TitleRow';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useSyncStatus } from '@/lib/offline/useMutationQueue';

import { DiscardDraftButton } from './DiscardDraftButton';
import { isDraftSaveOfTitle } from './mutations';
import { openReviewEditor } from './reviewNavigation';

export function ReviewDraftRow({ draft }: { draft: Schemas['ReviewDraft'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const syncStatus = useSyncStatus((mutation) => isDraftSaveOfTitle(mutation, draft.titleId));
  const previewText = draft.spoiler ? t('reviews.editor.spoiler') : draft.body;

  return (
    <TitleRow
      title={draft.title}
      subtitle={joinMetadata([
        t('reviews.draft.label'),
        format.formatRelativeTime(draft.updatedAt),
      ])}
      onPress={() => openReviewEditor(draft.title)}
      trailing={<DiscardDraftButton title={draft.title} variant="plain" />}
    >
      {previewText ? (
        <Text color="foreground-muted" numberOfLines={1}>
          {previewText}
        </Text>
      ) : null}
      {syncStatus !== 'synced' && <PendingMarker status={syncStatus} />}
    </TitleRow>
  );
}
