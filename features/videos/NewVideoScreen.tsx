import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { VisitorView } from '@/components/VisitorView';
import { useSessionUserId } from '@/lib/auth/useSessionUserId';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { VideoComposer } from './VideoComposer';

export function NewVideoScreen() {
  const { t } = useTranslation();
  const userId = useSessionUserId();

  if (userId) return <VideoComposer key={userId} />;
  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      <VisitorView
        icon="videocam-outline"
        title={t('videos.composer.visitorTitle')}
        message={t('videos.composer.visitorMessage')}
      />
    </ScreenLayout>
  );
}
