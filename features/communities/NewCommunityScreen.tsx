import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';

import { CommunitiesVisitorView } from './CommunitiesVisitorView';
import { CommunityForm } from './CommunityForm';
import { useSessionUserId } from './useSessionUserId';

export function NewCommunityScreen() {
  const userId = useSessionUserId();

  if (userId) return <CommunityForm key={userId} />;
  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      <CommunitiesVisitorView />
    </ScreenLayout>
  );
}
