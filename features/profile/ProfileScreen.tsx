import { ScreenLayout } from '@/components/ScreenLayout';
import { TabHeader } from '@/components/TabHeader';
import { VisitorView } from '@/components/VisitorView';
import { SettingsMenu } from '@/features/settings/SettingsMenu';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { OwnProfile } from './OwnProfile';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (user) {
    return <OwnProfile user={user} />;
  }
  return (
    <ScreenLayout isScrollable header={<TabHeader title={t('navigation.tabs.profile')} />}>
      <VisitorView
        icon="person-outline"
        title={t('profile.visitor.title')}
        message={t('profile.visitor.message')}
      />
      <SettingsMenu />
    </ScreenLayout>
  );
}
