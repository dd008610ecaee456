import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { CommunityCover } from './CommunityCover';
import { openCommunity } from './communityNavigation';
import { MembershipBar } from './MembershipBar';
import type { Community } from './queries';

export function CommunityCard({ community }: { community: Community }) {
  return (
    <View className="mt-4 overflow-hidden rounded-card border border-divider bg-surface">
      <Touchable onPress={() => openCommunity(community)}>
        <CommunityCover community={community} />
        <View className="gap-1 px-3.5 pt-gap">
          <Text variant="section">{community.name}</Text>
          {community.description !== '' && (
            <Text color="foreground-muted" numberOfLines={2}>
              {community.description}
            </Text>
          )}
        </View>
      </Touchable>
      <View className="px-3.5 py-2">
        <MembershipBar community={community} />
      </View>
    </View>
  );
}
