import { router } from 'expo-router';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { joinMetadata } from '@/components/joinMetadata';
import { Notice } from '@/components/Notice';
import type { QueryState } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { FollowButton } from '@/features/follows/FollowButton';
import type { Schemas } from '@/lib/api/types';
import type { CurrentUser } from '@/lib/auth/session';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ProfileCounts } from './ProfileCounts';
import { useShareProfile } from './useShareProfile';

export const AVATAR_SIZE = 82;

type ProfileHeaderProps = {
  /** What is known of the user, which may be less than `query.data` or newer than it. */
  user: Schemas['UserSummary'] & Partial<Pick<Schemas['Profile'], 'bio' | 'city'>>;
  query: QueryState<Schemas['Profile']>;
};

function OwnerActions({ user }: { user: CurrentUser }) {
  const { t } = useTranslation();
  const shareProfile = useShareProfile(user);

  if (!user.isOnboarded) {
    return (
      <Notice
        tone="accent"
        icon="sparkles-outline"
        message={t('profile.setup.message')}
        action={{
          label: t('profile.setup.action'),
          onPress: () => router.push('/onboarding/profile'),
        }}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        size="small"
        variant="secondary"
        label={t('profile.edit.heading')}
        onPress={() => router.push('/settings/profile')}
      />
      <Button size="small" variant="secondary" label={t('common.share')} onPress={shareProfile} />
    </ButtonRow>
  );
}

export function ProfileHeader({ user, query }: ProfileHeaderProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();

  return (
    <View className="gap-gap pb-1">
      <View className="flex-row items-center gap-4">
        <UserAvatar user={user} size={AVATAR_SIZE} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="subheading">
            {user.displayName}
          </Text>
          <Text variant="metadata" color="foreground-muted">
            {joinMetadata([`@${user.handle}`, user.city])}
          </Text>
          {query.data?.followsViewer && (
            <View className="mt-1 self-start">
              <Badge label={t('follows.followsYou')} />
            </View>
          )}
        </View>
      </View>
      {user.bio ? <Text color="foreground-muted">{user.bio}</Text> : null}
      <View className="gap-2">
        <ProfileCounts userId={user.id} query={query} />
        {currentUser?.id === user.id ? (
          <OwnerActions user={currentUser} />
        ) : (
          <FollowButton user={user} />
        )}
      </View>
    </View>
  );
}
