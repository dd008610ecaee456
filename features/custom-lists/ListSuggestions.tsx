import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PosterCarousel } from '@/components/PosterCarousel';
import { SectionTitle } from '@/components/SectionTitle';
import { useIsLargeText } from '@/components/useIsLargeText';
import { sortListItems } from '@/features/lists/sortListItems';
import { useOwnListItems } from '@/features/lists/useOwnLists';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import { api, unwrapResponse } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { addItem } from './actions';

/** Leaves enough to suggest once the most popular titles are in the list. */
const GENRE_TITLE_COUNT = 60;

interface ListProps {
  list: Schemas['List'];
  items: Schemas['ListItem'][];
}

interface SuggestionCarouselProps extends ListProps {
  reason: string;
  titles: Schemas['TitleSummary'][];
}

/** Large text leaves room only for the icon under a poster. */
function AddButton({ name, onPress }: { name: string; onPress: () => void }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const description = t('customLists.suggestions.addTitle', { name });

  if (isLargeText) {
    return <IconButton icon="add" label={description} className="self-center" onPress={onPress} />;
  }
  return (
    <Button
      size="small"
      variant="secondary"
      icon="add"
      label={t('customLists.suggestions.add')}
      aria-label={description}
      onPress={onPress}
    />
  );
}

function SuggestionCarousel({ list, items, reason, titles }: SuggestionCarouselProps) {
  const { t } = useTranslation();
  const listedTitleIds = new Set(items.map((item) => item.titleId));
  const unlistedTitles = titles.filter((title) => !listedTitleIds.has(title.id));
  if (unlistedTitles.length === 0) return null;

  function addTitle(title: Schemas['TitleSummary']) {
    playToggleHaptic();
    addItem(list.id, items.length, title);
  }

  return (
    <View className="pt-gap">
      <SectionTitle title={t('customLists.suggestions.heading')} subtitle={reason} />
      <PosterCarousel
        titles={unlistedTitles}
        renderCaption={(title) => <AddButton name={title.name} onPress={() => addTitle(title)} />}
      />
    </View>
  );
}

function GenreSuggestions({ genre, ...listProps }: ListProps & { genre: Schemas['Genre'] }) {
  const { t } = useTranslation();
  const { getGenreLabel } = useCatalogLabels();
  const { data: page } = useQuery({
    queryKey: ['lists', 'suggestions', genre],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/catalog/titles', {
          params: { query: { genre, limit: GENRE_TITLE_COUNT } },
          signal,
        }),
      ),
  });

  return (
    <SuggestionCarousel
      {...listProps}
      reason={t('customLists.suggestions.genre', { genre: getGenreLabel(genre) })}
      titles={page?.items ?? []}
    />
  );
}

function YearSuggestions({ year, ...listProps }: ListProps & { year: number }) {
  const { t } = useTranslation();
  const { data: watchedItems = [] } = useOwnListItems(useCurrentUser()?.watchedListId);
  const yearItems = watchedItems.filter((item) => item.title.year === year);
  const titles = sortListItems(yearItems, { field: 'score', isReversed: false }).map(
    (item) => item.title,
  );

  return (
    <SuggestionCarousel
      {...listProps}
      reason={t('customLists.suggestions.year', { year: String(year) })}
      titles={titles}
    />
  );
}

/** Renders nothing unless the list's template has titles to suggest. */
export function ListSuggestions(listProps: ListProps) {
  const { template, genre, year } = listProps.list;

  if (template === 'themed' && genre !== null)
    return <GenreSuggestions {...listProps} genre={genre} />;
  if (template === 'year' && year !== null) return <YearSuggestions {...listProps} year={year} />;
  return null;
}
