import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useSessionUserId } from '@/lib/auth/useSessionUserId';

import { CommunitiesVisitorView } from './CommunitiesVisitorView';
import { CommunityForm } from './CommunityForm';

export function NewCommunityScreen() {
  const userId = useSessionUserId();

  if (userId) return <CommunityForm key={userId} />;
  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      <CommunitiesVisitorView />
    </ScreenLayout>
  );
}
