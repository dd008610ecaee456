import { useNavigation } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard, View } from 'react-native';

import { SearchField } from '@/components/SearchField';
import { TextButton } from '@/components/TextButton';
import { subscribeToSignOut } from '@/lib/auth/session';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { saveRecentSearch } from './recentSearches';
import { SearchResults } from './SearchResults';

/** The search box. Results replace `children` from its first focus until Cancel. */
export function SearchPanel({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  /** Null while no search is open. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const fieldText = searchText ?? '';

  // Opening any result blurs the screen.
  useEffect(
    () => navigation.addListener('blur', () => saveRecentSearch(fieldText)),
    [navigation, fieldText],
  );
  useEffect(() => subscribeToSignOut(() => setSearchText(null)), []);

  function submitSearch(text: string) {
    Keyboard.dismiss();
    setSearchText(text);
    saveRecentSearch(text);
  }

  function cancelSearch() {
    Keyboard.dismiss();
    setSearchText(null);
  }

  return (
    <>
      <View className="flex-row items-center gap-gap pb-2">
        <View className="flex-1">
          <SearchField
            value={fieldText}
            onChangeText={setSearchText}
            onFocus={() => setSearchText(fieldText)}
            onSubmitEditing={() => submitSearch(fieldText)}
            placeholder={t(searchText === null ? 'search.placeholder' : 'search.shortPlaceholder')}
          />
        </View>
        {searchText !== null && <TextButton label={t('common.cancel')} onPress={cancelSearch} />}
      </View>
      {searchText === null ? (
        children
      ) : (
        <SearchResults searchText={searchText} onSelectRecent={submitSearch} />
      )}
    </>
  );
}
