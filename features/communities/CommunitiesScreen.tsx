import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import { TabSelector } from '@/components/TabSelector';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CommunitiesVisitorView } from './CommunitiesVisitorView';
import { CommunityDirectory, CommunityMatches } from './CommunityDirectory';
import { openNewCommunity } from './communityNavigation';
import { JoinedFeed } from './JoinedFeed';
import { joinedCommunitiesQueryOptions } from './queries';

const TAB_NAMES = ['joined', 'discover'] as const;

type TabName = (typeof TAB_NAMES)[number];

/** Starts on Discover for a user without communities. Decided once, so that a join keeps the tab. */
function useTabName(isSignedIn: boolean) {
  const [tabName, setTabName] = useState<TabName>();
  const joinedQuery = useInfiniteQuery({ ...joinedCommunitiesQueryOptions, enabled: isSignedIn });

  if (tabName === undefined && (!isSignedIn || joinedQuery.data)) {
    setTabName(joinedQuery.data?.length ? 'joined' : 'discover');
  }
  return [tabName ?? 'joined', setTabName] as const;
}

export function CommunitiesScreen() {
  const { t } = useTranslation();
  const isSignedIn = useCurrentUser() !== null;
  const [tabName, setTabName] = useTabName(isSignedIn);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';

  function renderContent() {
    if (isSearching) return <CommunityMatches searchText={searchText} />;
    if (tabName === 'discover') return <CommunityDirectory />;
    if (isSignedIn) return <JoinedFeed onDiscover={() => setTabName('discover')} />;
    return (
      <ScrollView contentContainerClassName="grow">
        <CommunitiesVisitorView />
      </ScrollView>
    );
  }

  return (
    <ScreenLayout
      header={
        <TabHeader
          title={t('navigation.tabs.communities')}
          actions={
            <IconButton
              icon="add"
              variant="accent"
              label={t('communities.form.newHeading')}
              onPress={openNewCommunity}
            />
          }
        />
      }
    >
      <View className="pb-1">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('communities.searchPlaceholder')}
        />
      </View>
      {!isSearching && (
        <TabSelector
          tabs={TAB_NAMES.map((value) => ({ value, label: t(`communities.tabs.${value}`) }))}
          value={tabName}
          onChange={setTabName}
        />
      )}
      {renderContent()}
    </ScreenLayout>
  );
}
