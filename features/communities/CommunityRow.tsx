import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CommunityAvatar } from './CommunityAvatar';
import { openCommunity } from './communityNavigation';
import type { Community } from './queries';

export function CommunityRow({ community }: { community: Community }) {
  const { t } = useTranslation();

  return (
    <Touchable
      className="flex-row items-center gap-gap py-2"
      onPress={() => openCommunity(community)}
    >
      <CommunityAvatar community={community} size={60} />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={1}>
          {community.name}
        </Text>
        <Text variant="metadata">
          {t('communities.memberCount', { count: community.memberCount })}
        </Text>
        {community.description !== '' && (
          <Text variant="metadata" color="foreground-muted" numberOfLines={1}>
            {community.description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
