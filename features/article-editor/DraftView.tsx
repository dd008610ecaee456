import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { isUnavailableError } from '@/lib/api/ApiError';
import type { CurrentUser } from '@/lib/auth/session';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import type { Draft } from './draft';
import { useDraft } from './useDraft';
import { WritingVisitorView } from './WritingVisitorView';

interface DraftViewProps {
  articleId: string;
  /** Renders the whole screen, header included. */
  children: (draft: Draft, author: CurrentUser) => ReactNode;
}

function DraftSkeleton() {
  return (
    <View className="gap-gap pt-gap">
      <Skeleton className="mb-gap h-8 w-4/5 rounded-lg" />
      <Skeleton className="h-4 rounded" />
      <Skeleton className="h-4 rounded" />
      <Skeleton className="h-4 w-3/5 rounded" />
    </View>
  );
}

function AuthorDraftView({
  articleId,
  author,
  children,
}: DraftViewProps & { author: CurrentUser }) {
  const draftQuery = useDraft(articleId);
  if (draftQuery.data && !isUnavailableError(draftQuery.error)) {
    return children(draftQuery.data, author);
  }
  return (
    <ScreenLayout header={<ScreenHeader backIcon="close" />}>
      <QueryView query={draftQuery} skeleton={<DraftSkeleton />}>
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
    <ScreenLayout header={<ScreenHeader backIcon="close" />}>
      <WritingVisitorView />
    </ScreenLayout>
  );
}
