import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { RemoteImage } from '@/components/RemoteImage';
import { Text } from '@/components/Text';
import { COVER_ASPECT_RATIO } from '@/features/images/imageGeometry';

import { getCommunityColors, getCommunityInitial } from './communityStyle';
import type { Community } from './queries';

export function CommunityAvatar({ community, size }: { community: Community; size: number }) {
  const path = community.coverUrl ?? community.coverTitles[0]?.backdropUrl;
  const colors = getCommunityColors(community.id);

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-panel border border-divider"
      style={{ width: size, height: size }}
    >
      {path ? (
        <RemoteImage
          path={path}
          displayWidth={size * COVER_ASPECT_RATIO}
          className="absolute inset-0"
        />
      ) : (
        <>
          <LinearGradient colors={[colors.medium, colors.dark]} style={StyleSheet.absoluteFill} />
          <Text variant="heading" allowFontScaling={false}>
            {getCommunityInitial(community.name)}
          </Text>
        </>
      )}
    </View>
  );
}
