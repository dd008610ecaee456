import { router } from 'expo-router';

import { IconButton } from '@/components/IconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TabHeader } from '@/components/TabHeader';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ProfileScreen } from './ProfileScreen';
import { ProfileVisitorView } from './ProfileVisitorView';

export function ProfileTabScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (user) {
    return <ProfileScreen key={user.id} userId={user.id} isTabRoot />;
  }

  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('settings.heading')}
      onPress={() => router.push('/settings')}
    />
  );
  return (
    <ScreenLayout
      isScrollable
      header={<TabHeader title={t('navigation.tabs.profile')} actions={settingsButton} />}
    >
      <ProfileVisitorView />
    </ScreenLayout>
  );
}
