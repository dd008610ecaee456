import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import { createLocalDraft } from './editorNavigation';
import { WritingVisitorView } from './WritingVisitorView';

/** Replaces itself with the editor of a new draft as soon as a user is signed in. */
export function NewArticleScreen() {
  const isSignedIn = useCurrentUser() !== null;

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) router.replace(`/write/${createLocalDraft()}`);
    }, [isSignedIn]),
  );

  return (
    <ScreenLayout header={<ScreenHeader backIcon="close" />}>
      {!isSignedIn && <WritingVisitorView />}
    </ScreenLayout>
  );
}
