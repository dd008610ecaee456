import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigateBack';
import { showToast } from '@/components/showToast';
import { useAutosave } from '@/features/drafts/useAutosave';
import { toTitleSummary } from '@/features/lists/toTitleSummary';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { useTitleScore } from '@/features/ratings/useTitleState';
import type { Schemas } from '@/lib/api/types';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { enqueueMutation } from '@/lib/offline/mutationQueue';

import { publishReview } from './actions';
import { saveReviewDraftMutation } from './mutations';
import type { ReviewFields } from './reviewFields';
import type { EditorSource } from './useEditorSource';

export function useReviewEditor({ title, publishedReview, draft }: EditorSource) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentScore = useTitleScore(title.id);
  const [isNewReview] = useState(publishedReview === null);
  // Only changed fields are state, so the others follow a draft that arrives from another device.
  const [changedFields, setChangedFields] = useState<Partial<ReviewFields>>({});
  const autosave = useAutosave<ReviewFields>((changes) =>
    enqueueMutation(saveReviewDraftMutation, { title: toTitleSummary(title), changes }),
  );

  const publication = useOnlineMutation({
    mutationFn: async (content: Schemas['ReviewContent']) => {
      // An autosave made during the request would be newer than it, and would start a new draft.
      autosave.discardChanges();
      try {
        return await publishReview(title.id, content);
      } catch (error) {
        if (Object.keys(changedFields).length > 0) autosave.queueChanges(changedFields);
        throw error;
      }
    },
    onSuccess: (review) => {
      playSuccessHaptic();
      showToast({ message: t('reviews.editor.published') });
      if (!navigation.isFocused()) return;
      if (isNewReview) router.replace(`/reviews/${review.id}`);
      else navigateBack();
    },
  });

  function changeFields(changes: Partial<ReviewFields>): void {
    if (publication.isPending) return;
    setChangedFields((fields) => ({ ...fields, ...changes }));
    autosave.queueChanges(changes);
  }

  async function saveDraftAndClose(): Promise<void> {
    const isStored = await autosave.flushChanges();
    showToast({ message: t(isStored ? 'reviews.editor.draftSaved' : 'sync.saveFailed') });
    if (isStored) navigateBack();
  }

  function closeWithoutSaving(): void {
    autosave.discardChanges();
    navigateBack();
  }

  const fields: ReviewFields = {
    ratingScore: draft?.ratingScore ?? currentScore ?? publishedReview?.ratingScore ?? null,
    body: draft?.body ?? publishedReview?.body ?? '',
    spoiler: draft?.spoiler ?? publishedReview?.spoiler ?? false,
    ...changedFields,
  };

  return {
    fields,
    currentScore,
    hasDraft: draft !== null || autosave.status !== 'stored',
    autosaveStatus: autosave.status,
    publication,
    changeFields,
    saveDraftAndClose,
    closeWithoutSaving,
  };
}
