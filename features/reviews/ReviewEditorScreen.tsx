import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { VisitorView } from '@/components/VisitorView';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ReviewForm } from './ReviewForm';
import { ReviewEditorSkeleton } from './ReviewSkeletons';
import { useEditorSource } from './useEditorSource';

export function ReviewEditorScreen({ titleId }: { titleId: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const sourceQuery = useEditorSource(titleId);

  if (user && sourceQuery.data) {
    return <ReviewForm key={titleId} source={sourceQuery.data} />;
  }
  return (
    <ScreenLayout header={<ScreenHeader backIcon="close" />}>
      {user ? (
        <QueryView query={sourceQuery} skeleton={<ReviewEditorSkeleton />}>
          {() => null}
        </QueryView>
      ) : (
        <VisitorView
          icon="create-outline"
          title={t('reviews.editor.visitorTitle')}
          message={t('reviews.editor.visitorMessage')}
        />
      )}
    </ScreenLayout>
  );
}
