import { useTranslation } from '@/lib/i18n/useTranslation';

import { CommunityForm } from './CommunityForm';
import { CommunityLoader } from './CommunityLoader';
import { FormSkeleton } from './FormSkeleton';

export function EditCommunityScreen({ communityId }: { communityId: string }) {
  const { t } = useTranslation();

  return (
    <CommunityLoader
      communityId={communityId}
      title={t('communities.form.editHeading')}
      skeleton={<FormSkeleton fieldHeights={[50, 130, 196]} />}
      isOwnerOnly
    >
      {(community) => <CommunityForm community={community} />}
    </CommunityLoader>
  );
}
