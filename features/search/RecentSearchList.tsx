import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { clearRecentSearches, removeRecentSearch, useRecentSearches } from './recentSearches';
import { ResultsScrollView } from './ResultsScrollView';

export function RecentSearchList({ onSelect }: { onSelect: (query: string) => void }) {
  const { t } = useTranslation();
  const queries = useRecentSearches();

  return (
    <ResultsScrollView>
      {queries.length === 0 ? (
        <EmptyView
          icon="search-outline"
          title={t('search.recent.emptyTitle')}
          message={t('search.recent.emptyMessage')}
        />
      ) : (
        <SectionTitle
          title={t('search.recent.heading')}
          action={{ label: t('search.recent.clear'), onPress: clearRecentSearches }}
        />
      )}
      {queries.map((query) => (
        <View key={query} className="-mr-2 flex-row items-center">
          <Touchable
            className="min-h-12 flex-1 flex-row items-center gap-gap"
            onPress={() => onSelect(query)}
          >
            <Icon name="time-outline" color="foreground-subtle" />
            <Text variant="rowTitle" weight="regular" numberOfLines={1} className="flex-1">
              {query}
            </Text>
          </Touchable>
          <IconButton
            icon="close"
            variant="plain"
            color="foreground-subtle"
            label={t('search.recent.remove', { query })}
            onPress={() => removeRecentSearch(query)}
          />
        </View>
      ))}
    </ResultsScrollView>
  );
}
