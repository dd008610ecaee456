import { router } from 'expo-router';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ProfileMenu } from './ProfileMenu';

type ProfileBarProps = {
  /** Undefined while loading, and for a profile that is unavailable. */
  user: Schemas['UserSummary'] | undefined;
  isTabRoot: boolean;
  isCollapsed: boolean;
};

function BarActions({ user }: { user: Schemas['UserSummary'] }) {
  const { t } = useTranslation();
  const isOwn = useCurrentUser()?.id === user.id;

  if (!isOwn) return <ProfileMenu user={user} />;
  return (
    <>
      <IconButton
        icon="person-add-outline"
        variant="overlay"
        label={t('friends.heading')}
        onPress={() => router.push('/find-friends')}
      />
      <IconButton
        icon="settings-outline"
        variant="overlay"
        label={t('settings.heading')}
        onPress={() => router.push('/settings')}
      />
    </>
  );
}

export function ProfileBar({ user, isTabRoot, isCollapsed }: ProfileBarProps) {
  const title = isCollapsed ? user?.displayName : undefined;
  const actions = user && <BarActions user={user} />;

  return (
    <View className={`border-b ${isCollapsed ? 'border-divider' : 'border-transparent'}`}>
      {isTabRoot ? (
        <TabHeader
          title={
            <Text variant="section" numberOfLines={1}>
              {title}
            </Text>
          }
          actions={actions}
        />
      ) : (
        <ScreenHeader isOverArtwork title={title} actions={actions} />
      )}
    </View>
  );
}
