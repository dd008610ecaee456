import { View } from 'react-native';

import { Text } from '@/components/Text';
import { PostComposer } from '@/features/posts/PostComposer';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CommunityLoader } from './CommunityLoader';
import { FormSkeleton } from './FormSkeleton';
import { MembershipButton } from './MembershipButton';
import type { Community } from './queries';

/** Renders nothing for a member. */
function JoinNotice({ community }: { community: Community }) {
  const { t } = useTranslation();
  if (community.viewerRole) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-x-gap rounded-panel bg-surface px-3.5 py-2.5">
      <Text variant="label" weight="regular" className="min-w-32 flex-1">
        {t('posts.errors.membership_required')}
      </Text>
      <MembershipButton community={community} />
    </View>
  );
}

export function NewPostScreen({ communityId }: { communityId: string }) {
  const { t } = useTranslation();

  return (
    <CommunityLoader
      communityId={communityId}
      title={t('posts.composer.label')}
      skeleton={<FormSkeleton fieldHeights={[170]} />}
    >
      {(community) => (
        <PostComposer community={community} notice={<JoinNotice community={community} />} />
      )}
    </CommunityLoader>
  );
}
