import { PostComposer } from '@/features/posts/PostComposer';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CommunityLoader } from './CommunityLoader';
import { FormSkeleton } from './FormSkeleton';

export function NewPostScreen({ communityId }: { communityId: string }) {
  const { t } = useTranslation();

  return (
    <CommunityLoader
      communityId={communityId}
      title={t('posts.composer.label')}
      skeleton={<FormSkeleton fieldCount={1} />}
    >
      {(community) => <PostComposer community={community} />}
    </CommunityLoader>
  );
}
