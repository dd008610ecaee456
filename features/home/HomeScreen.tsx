import { useState } from 'react';
import { View } from 'react-native';

import { ScreenLayout } from '@/components/ScreenLayout';
import { TabHeader } from '@/components/TabHeader';
import { TabSelector } from '@/components/TabSelector';
import { Wordmark } from '@/components/Wordmark';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { TrendsTab } from '@/features/trends/TrendsTab';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CreateMenu } from './CreateMenu';
import { FollowingTab } from './FollowingTab';
import { ForYouTab } from './ForYouTab';
import { TabPanel } from './TabPanel';

const HOME_TABS = ['forYou', 'following', 'trends'] as const;

export function HomeScreen() {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof HOME_TABS)[number]>('forYou');

  return (
    <ScreenLayout
      header={
        <TabHeader
          title={<Wordmark />}
          actions={
            <>
              <CreateMenu />
              <NotificationBell />
            </>
          }
        />
      }
    >
      <TabSelector
        tabs={HOME_TABS.map((value) => ({ value, label: t(`home.tabs.${value}`) }))}
        value={selectedTab}
        onChange={setSelectedTab}
      />
      <View className="-mx-gutter flex-1">
        <TabPanel isSelected={selectedTab === 'forYou'}>
          <ForYouTab
            isSelected={selectedTab === 'forYou'}
            onOpenTrends={() => setSelectedTab('trends')}
          />
        </TabPanel>
        <TabPanel isSelected={selectedTab === 'following'}>
          <FollowingTab isSelected={selectedTab === 'following'} />
        </TabPanel>
        <TabPanel isSelected={selectedTab === 'trends'}>
          <TrendsTab isSelected={selectedTab === 'trends'} />
        </TabPanel>
      </View>
    </ScreenLayout>
  );
}
