import type { ReactNode } from 'react';

import { QueryView } from '@/components/QueryView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { isUnavailableError } from '@/lib/api/ApiError';
import type { CurrentUser } from '@/lib/auth/session';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import type { Draft } from './draft';
import { useDraft } from './useDraft';
import { WritingVisitorView } from './WritingVisitorView';

interface DraftViewProps {
  articleId: string;
  /** The header of every state without a draft. */
  fallbackHeader: ReactNode;
  skeleton: ReactNode;
  /** Renders the whole screen, header included. */
  children: (draft: Draft, author: CurrentUser) => ReactNode;
}

function AuthorDraftView({
  articleId,
  author,
  fallbackHeader,
  skeleton,
  children,
}: DraftViewProps & { author: CurrentUser }) {
  const draftQuery = useDraft(articleId);
  if (draftQuery.data && !isUnavailableError(draftQuery.error)) {
    return children(draftQuery.data, author);
  }
  return (
    <ScreenLayout header={fallbackHeader}>
      <QueryView query={draftQuery} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </ScreenLayout>
  );
}

/** Shows the visitor, loading, offline, error and unavailable states of a draft's screens. */
export function DraftView(props: DraftViewProps) {
  const user = useCurrentUser();
  if (user) return <AuthorDraftView key={props.articleId} author={user} {...props} />;
  return (
    <ScreenLayout header={props.fallbackHeader}>
      <WritingVisitorView />
    </ScreenLayout>
  );
}
