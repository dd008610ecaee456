import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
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

export function CommunitySkeleton() {
  return (
    <View className="gap-gap pt-4">
      <Skeleton className="aspect-video rounded-card" />
      <Skeleton className="h-6 w-3/5 rounded-lg" />
      <Skeleton className="h-3.5 rounded-md" />
      <Skeleton className="h-3.5 w-4/5 rounded-md" />
      <Skeleton className="mt-2 h-7 w-2/5 rounded-full" />
    </View>
  );
}
