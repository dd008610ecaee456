import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { ScreenFooter } from '@/components/ScreenFooter';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionTitle } from '@/components/SectionTitle';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { isUnavailableError } from '@/lib/api/ApiError';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { deleteComment } from './actions';
import { CommentComposer } from './CommentComposer';
import { updateDraft } from './commentDrafts';
import { CommentsSkeleton } from './CommentsSkeleton';
import { ThreadListRow } from './ThreadListRow';
import type { Comment, ThreadRow } from './threads';
import { useThreads } from './useThreads';

const FILL_STYLE = { flex: 1 };

type ThreadLayoutProps = {
  contentId: string;
  /** The screen's bar, usually a `ScreenHeader`. */
  header: ReactNode;
  /** The content itself, which scrolls with its comments. */
  children?: ReactNode;
};

/** Scrolls to the row with the requested key once `rows` contains it. */
function useScrollToRow(rows: ThreadRow[] = []) {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [targetKey, setTargetKey] = useState<string>();
  const scrolledKeyRef = useRef(targetKey);

  useEffect(() => {
    const index = rows.findIndex(({ key }) => key === targetKey);
    if (index === -1 || scrolledKeyRef.current === targetKey) return;
    scrolledKeyRef.current = targetKey;
    void listRef.current?.scrollToIndex({ index, animated: true, viewPosition: 0.5 });
  }, [rows, targetKey]);

  return { listRef, scrollToRow: setTargetKey };
}

/** A screen of any content and its comments, with the input pinned above the keyboard. */
export function ThreadLayout({ contentId, header, children }: ThreadLayoutProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { threadsQuery, engagement } = useThreads(contentId);
  const { listRef, scrollToRow } = useScrollToRow(threadsQuery.data);
  const inputRef = useRef<TextInput>(null);
  const [commentToDelete, setCommentToDelete] = useState<Comment | null>(null);
  const deletion = useOnlineMutation({ mutationFn: deleteComment });
  const isAvailable = !isUnavailableError(threadsQuery.error);
  const canComment = isAvailable && engagement?.isPublished !== false;

  function startReply(replyTarget: Comment) {
    updateDraft(contentId, { replyTarget });
    inputRef.current?.focus();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={FILL_STYLE}
    >
      <ScreenLayout header={header}>
        <PagedList
          ref={listRef}
          query={threadsQuery}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          ListHeaderComponent={
            isAvailable && children ? (
              <>
                {children}
                <SectionTitle
                  title={t('comments.count', { count: engagement?.commentCount ?? 0 })}
                />
              </>
            ) : null
          }
          renderItem={({ item }) => (
            <ThreadListRow
              row={item}
              contentId={contentId}
              parentAuthorId={engagement?.author?.id}
              onReply={canComment ? startReply : undefined}
              onDelete={setCommentToDelete}
            />
          )}
          skeleton={<CommentsSkeleton />}
          emptyView={
            <EmptyView
              icon="chatbubbles-outline"
              title={t('comments.emptyTitle')}
              message={t(
                canComment ? 'comments.emptyMessage' : 'comments.errors.content_not_published',
              )}
            />
          }
        />
      </ScreenLayout>
      {canComment && (
        <ScreenFooter hasDivider>
          <CommentComposer
            contentId={contentId}
            inputRef={inputRef}
            onSent={({ id }) => scrollToRow(id)}
          />
        </ScreenFooter>
      )}
      {commentToDelete && (
        <ConfirmSheet
          isDestructive
          title={t('comments.deleteTitle')}
          message={t('comments.deleteMessage')}
          confirmLabel={t('comments.deleteConfirm')}
          onConfirm={() => deletion.mutate(commentToDelete)}
          onClose={() => setCommentToDelete(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}
