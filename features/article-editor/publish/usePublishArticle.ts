import { router } from 'expo-router';

import { showToast } from '@/components/showToast';
import { articleKeys } from '@/features/articles/queries';
import { feedKeys } from '@/features/feed/queries';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { translate } from '@/lib/i18n/translate';

import { toRequestBody, type Draft } from '../draft';
import { cacheDraft, draftKeys } from '../queries';
import { removeQueuedSaves } from '../queuedSaves';

/** Publishes the complete content of a draft, so it never waits for queued saves, and opens the reader. */
export function usePublishArticle(onPublished: () => void) {
  return useOnlineMutation({
    mutationFn: ({ id, title, bodyHtml, tag, ...optionalFields }: Draft) =>
      unwrapResponse(
        api.POST('/articles/{id}/publish', {
          params: { path: { id } },
          body: { ...toRequestBody(optionalFields), title, bodyHtml, tag },
        }),
      ),
    onSuccess: async (article) => {
      onPublished();
      await removeQueuedSaves(article.id);
      await queryClient.cancelQueries({ queryKey: draftKeys.detail(article.id) });
      cacheDraft({ ...article, hasUnpublishedChanges: false, updatedAt: new Date().toISOString() });
      queryClient.setQueryData(articleKeys.detail(article.id), article);
      void queryClient.invalidateQueries({ queryKey: articleKeys.lists });
      void queryClient.invalidateQueries({ queryKey: feedKeys.forYou });

      playSuccessHaptic();
      showToast({ message: translate('articleEditor.publish.success') });
      router.dismissTo(`/articles/${article.id}`);
    },
  });
}
