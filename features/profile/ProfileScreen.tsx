import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { ArtworkBackdrop } from '@/components/ArtworkBackdrop';
import { QueryView } from '@/components/QueryView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { isUnavailableError } from '@/lib/api/ApiError';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import { ProfileBar } from './ProfileBar';
import { ProfileContent } from './ProfileContent';
import { ProfileHeader } from './ProfileHeader';
import { useOpenedUser } from './profileNavigation';
import { ProfileSkeleton } from './ProfileSkeleton';
import { getProfileQueryOptions } from './queries';

/** The scroll offset at which the name has left the screen. */
const COLLAPSED_SCROLL_OFFSET = 48;
const BACKDROP_TRANSITION = { transitionProperty: 'opacity', transitionDuration: 200 } as const;

type ProfileScreenProps = { userId: string; isTabRoot?: boolean };

export function ProfileScreen({ userId, isTabRoot = false }: ProfileScreenProps) {
  const currentUser = useCurrentUser();
  const openedUser = useOpenedUser(userId);
  const query = useQuery(getProfileQueryOptions(userId));
  const { data: profile, error, refetch } = query;
  const [isCollapsed, setIsCollapsed] = useState(false);
  const isUnavailable = isUnavailableError(error);
  const user = currentUser?.id === userId ? currentUser : (profile ?? openedUser);

  // The screen stays mounted while other screens change its counts.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const header = (
    <>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          BACKDROP_TRANSITION,
          { opacity: isCollapsed || isUnavailable ? 0 : 1 },
        ]}
      >
        {profile?.artworkUrl && (
          <ArtworkBackdrop path={profile.artworkUrl} height={190} blurRadius={40} />
        )}
      </Animated.View>
      <ProfileBar
        user={isUnavailable ? undefined : user}
        isTabRoot={isTabRoot}
        isCollapsed={isCollapsed}
      />
    </>
  );

  return (
    <ScreenLayout header={header}>
      <QueryView query={{ data: user, error, refetch }} skeleton={<ProfileSkeleton />}>
        {(loadedUser) => (
          <ProfileContent
            userId={userId}
            header={<ProfileHeader user={loadedUser} query={query} />}
            onRefresh={() => refetch({ throwOnError: true })}
            onScroll={(offset) => setIsCollapsed(offset > COLLAPSED_SCROLL_OFFSET)}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
