import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/Button';
import { PosterGrid } from '@/components/PosterGrid';
import { PosterGridSkeleton } from '@/components/PosterGridSkeleton';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView } from '@/components/QueryView';
import { RatingStars } from '@/components/RatingStars';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useRatingCount, useTitleScore } from '@/features/ratings/useTitleState';
import { AddTitlePrompt } from '@/features/titles/AddTitlePrompt';
import { AddTitleSheet } from '@/features/titles/AddTitleSheet';
import { starterTitlesQueryOptions } from '@/features/titles/queries';
import { useTitleSearch } from '@/features/titles/useTitleSearch';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { exitOnboarding } from './onboardingStore';
import { QuickRatingSheet } from './QuickRatingSheet';

const REQUIRED_RATING_COUNT = 5;

function ScoreCaption({ titleId }: { titleId: string }) {
  const score = useTitleScore(titleId);

  return (
    <View aria-hidden={score === null} className="items-center">
      <RatingStars score={score ?? 0} size={14} />
    </View>
  );
}

function StarterGridHeader() {
  const { t } = useTranslation();

  return (
    <View className="gap-2 pb-gap">
      <Button
        variant="secondary"
        size="small"
        icon="cloud-upload-outline"
        label={t('imports.action')}
        onPress={() => router.push('/import')}
      />
      <Text color="foreground-muted">{t('onboarding.taste.subtitle')}</Text>
    </View>
  );
}

function RatingProgress() {
  const { t } = useTranslation();
  const ratingCount = useRatingCount();
  const remainingCount = Math.max(REQUIRED_RATING_COUNT - ratingCount, 0);

  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-gap">
        <Text aria-live="polite" variant="label" color="foreground-muted" className="shrink">
          {t('onboarding.taste.remaining', { count: remainingCount })}
        </Text>
        <ProgressBar
          progress={ratingCount / REQUIRED_RATING_COUNT}
          label={t('onboarding.taste.progress')}
          className="ml-auto w-1/3"
        />
      </View>
      <Button
        label={t('onboarding.continue')}
        disabled={remainingCount > 0}
        onPress={exitOnboarding}
      />
    </View>
  );
}

export function TastePickerScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedTitle, setSelectedTitle] = useState<Schemas['TitleSummary'] | null>(null);
  const [isAddingTitle, setIsAddingTitle] = useState(false);
  const starterTitlesQuery = useQuery(starterTitlesQueryOptions);
  const titleSearch = useTitleSearch(searchText);
  const isSearching = searchText.trim() !== '';
  const gridHeader = isSearching ? null : <StarterGridHeader />;

  function loadMoreResults() {
    if (isSearching && titleSearch.hasNextPage) void titleSearch.fetchNextPage();
  }

  function selectTitle(title: Schemas['TitleSummary']) {
    Keyboard.dismiss();
    setSelectedTitle(title);
  }

  return (
    <ScreenLayout
      header={
        <TabHeader
          title={t('onboarding.taste.title')}
          actions={<TextButton label={t('onboarding.taste.skip')} onPress={exitOnboarding} />}
        />
      }
      footer={<RatingProgress />}
    >
      <View className="pb-2">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('search.titlePlaceholder')}
        />
      </View>
      <QueryView
        query={isSearching ? titleSearch : starterTitlesQuery}
        skeleton={
          <>
            {gridHeader}
            <PosterGridSkeleton />
          </>
        }
      >
        {(titles) => (
          <PosterGrid
            // Resets the scroll offset, so that search results start at the best match.
            key={isSearching ? 'search' : 'starter'}
            items={titles}
            getTitle={(title) => title}
            onPressItem={selectTitle}
            renderCaption={(title) => <ScoreCaption titleId={title.id} />}
            ListHeaderComponent={gridHeader}
            ListFooterComponent={
              isSearching ? (
                <AddTitlePrompt
                  hasResults={titles.length > 0}
                  onPress={() => setIsAddingTitle(true)}
                />
              ) : null
            }
            onEndReached={loadMoreResults}
          />
        )}
      </QueryView>
      {isAddingTitle && (
        <AddTitleSheet
          searchText={searchText}
          onSelect={selectTitle}
          onClose={() => setIsAddingTitle(false)}
        />
      )}
      {selectedTitle && (
        <QuickRatingSheet title={selectedTitle} onClose={() => setSelectedTitle(null)} />
      )}
    </ScreenLayout>
  );
}
