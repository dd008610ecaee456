import { router } from 'expo-router';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { UserAvatar } from '@/components/UserAvatar';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { MembershipButton } from './MembershipButton';
import type { Community } from './queries';

/** In a narrow window, a third avatar would wrap the member count. */
const NARROW_AVATAR_COUNT = 2;

/** The link to the member list, beside the viewer's own membership. */
export function MembershipBar({ community }: { community: Community }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const linkClassName = useIsLargeText() ? 'w-full' : 'flex-1';
  const members = community.previewMembers.slice(0, isNarrow ? NARROW_AVATAR_COUNT : undefined);

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Touchable
        className={`min-h-touch flex-row items-center gap-2 ${linkClassName}`}
        onPress={() => router.push(`/communities/${community.id}/members`)}
      >
        <View className="flex-row pl-1">
          {members.map((user) => (
            <View key={user.id} className="-ml-1 rounded-full border border-background">
              <UserAvatar user={user} size={24} />
            </View>
          ))}
        </View>
        <Text
          variant="metadata"
          weight="medium"
          color="foreground-muted"
          hasTabularDigits
          className="flex-1"
        >
          {t('communities.memberCount', { count: community.memberCount })}
        </Text>
      </Touchable>
      {/* The key keeps a recycled list cell from showing the previous community's pending tap. */}
      <MembershipButton key={community.id} community={community} />
    </View>
  );
}
