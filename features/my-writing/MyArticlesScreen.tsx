import { router } from 'expo-router';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TabSelector } from '@/components/TabSelector';
import { openNewArticle } from '@/features/article-editor/editorNavigation';
import { LIST_STATUSES, type ListStatus } from '@/features/article-editor/queries';
import { WritingVisitorView } from '@/features/article-editor/WritingVisitorView';
import { FailedEditsNotice } from '@/features/mutations/FailedEditsNotice';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { WritingList } from './WritingList';

export function MyArticlesScreen({ status }: { status: ListStatus }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const writeButton = (
    <IconButton variant="accent" icon="add" label={t('articles.write')} onPress={openNewArticle} />
  );

  return (
    <ScreenLayout header={<ScreenHeader title={t('myWriting.heading')} actions={writeButton} />}>
      {user ? (
        <>
          <FailedEditsNotice />
          <TabSelector
            tabs={LIST_STATUSES.map((value) => ({ value, label: t(`myWriting.tabs.${value}`) }))}
            value={status}
            onChange={(value) => router.setParams({ status: value })}
          />
          <WritingList key={status} status={status} />
        </>
      ) : (
        <WritingVisitorView />
      )}
    </ScreenLayout>
  );
}
