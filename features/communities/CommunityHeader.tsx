import { router } from 'expo-router';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UserAvatar } from '@/components/UserAvatar';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CommunityCover } from './CommunityCover';
import { MembershipBar } from './MembershipBar';
import type { Community } from './queries';

/** Renders nothing unless the viewer is a member. */
function PostPrompt({ community }: { community: Community }) {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (!user || !community.viewerRole) return null;
  return (
    <Touchable
      className="min-h-button flex-row items-center gap-2.5 rounded-full border border-divider bg-surface-raised pl-2 pr-4"
      onPress={() => router.push(`/communities/${community.id}/post`)}
    >
      <UserAvatar user={user} size={34} />
      <Text color="foreground-muted" className="flex-1">
        {t('posts.prompt')}
      </Text>
      <Icon name="create-outline" color="accent" />
    </Touchable>
  );
}

export function CommunityHeader({ community }: { community: Community }) {
  const { t } = useTranslation();

  return (
    <View className="gap-gap">
      <HiddenNotice content={community} />
      <View className="overflow-hidden rounded-card border border-divider">
        <CommunityCover community={community} />
      </View>
      <View className="gap-1.5">
        <Text role="heading" variant="heading">
          {community.name}
        </Text>
        {community.description !== '' && (
          <Text color="foreground-muted" accessibilityLanguage={community.language}>
            {community.description}
          </Text>
        )}
        <MembershipBar community={community} />
      </View>
      {community.isViewerBanned && (
        <Notice message={t('communities.errors.banned_from_community')} />
      )}
      <PostPrompt community={community} />
      <Divider />
    </View>
  );
}
