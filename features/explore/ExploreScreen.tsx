import { useState } from 'react';
import { View } from 'react-native';

import { ScreenLayout } from '@/components/ScreenLayout';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import { SearchResults } from '@/features/search/SearchResults';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ExploreSections } from './ExploreSections';

export function ExploreScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  return (
    <ScreenLayout header={<TabHeader title={t('search.exploreHeading')} />}>
      <View className="pb-2">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('search.titlePlaceholder')}
        />
      </View>
      {searchText.trim() === '' ? <ExploreSections /> : <SearchResults searchText={searchText} />}
    </ScreenLayout>
  );
}
