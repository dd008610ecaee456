import { showToast } from '@/components/showToast';
import { deleteArticleMutation } from '@/features/article-editor/mutations';
import { cacheDraft } from '@/features/article-editor/queries';
import { removeQueuedSaves } from '@/features/article-editor/queuedSaves';
import { articleKeys } from '@/features/articles/queries';
import { removeOwnFeedItem } from '@/features/feed/queries';
import { saveEdit } from '@/features/mutations/saveEdit';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import { translate } from '@/lib/i18n/translate';

import type { OwnArticle } from './useOwnArticles';

export function deleteArticle({ id, title }: OwnArticle): void {
  void removeQueuedSaves(id);
  saveEdit(deleteArticleMutation, { articleId: id, title });
}

export function useUnpublishArticle() {
  return useOnlineMutation({
    mutationFn: (articleId: string) =>
      unwrapResponse(api.POST('/articles/{id}/unpublish', { params: { path: { id: articleId } } })),
    onSuccess: (draft) => {
      cacheDraft(draft);
      removeOwnFeedItem(draft.id);
      void queryClient.invalidateQueries({ queryKey: articleKeys.all });
      showToast({ message: translate('myWriting.unpublished') });
    },
  });
}
