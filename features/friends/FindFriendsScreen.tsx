import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { PageHeading } from '@/components/PageHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useShareLink } from '@/components/useShareLink';
import { VisitorView } from '@/components/VisitorView';
import { SuggestedUsers } from '@/features/follows/SuggestedUsers';
import type { CurrentUser } from '@/lib/auth/session';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ContactMatches } from './ContactMatches';
import { DiscoverySettings } from './DiscoverySettings';
import { getContactMatchQueryOptions } from './queries';

function FindFriendsSections({ user }: { user: CurrentUser }) {
  const { t } = useTranslation();
  const { addressBook } = useDeviceAdapters();
  const { data: matches } = useQuery(getContactMatchQueryOptions(addressBook));
  const shareLink = useShareLink();
  const shareInvite = () =>
    shareLink(`/users/${user.id}`, t('friends.invite.message', { handle: user.handle }));

  return (
    <View className="gap-gap">
      <PageHeading title={t('friends.heading')} />
      <ContactMatches onInvite={shareInvite} />
      <View className="gap-1">
        <DiscoverySettings />
        <Divider />
        <MenuRow
          label={t('friends.invite.label')}
          description={t('friends.invite.description')}
          accessory={<Icon name="share-outline" color="accent" />}
          onPress={shareInvite}
        />
        <Divider />
      </View>
      <SuggestedUsers excludedIds={matches?.users.map(({ id }) => id)} />
    </View>
  );
}

export function FindFriendsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      {user ? (
        <FindFriendsSections user={user} />
      ) : (
        <VisitorView
          icon="people-outline"
          title={t('friends.heading')}
          message={t('friends.visitorMessage')}
        />
      )}
    </ScreenLayout>
  );
}
