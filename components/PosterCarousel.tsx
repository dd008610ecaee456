import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import type { Schemas } from '@/lib/api/types';
import { SPACING } from '@/lib/theme/tokens';

import { TitlePoster } from './TitlePoster';

export const CAROUSEL_POSTER_WIDTH = 104;
const INITIAL_POSTER_COUNT = 4;
const RENDERED_VIEWPORT_COUNT = 3;
const CONTENT_STYLE = { paddingLeft: SPACING.gutter, paddingRight: SPACING.gutter - SPACING.gap };

type PosterCarouselProps<Title> = {
  titles: readonly Title[];
  renderCaption?: (title: Title) => ReactNode;
};

/** Scrolls horizontally and extends through the parent's gutter to the screen edges. */
export function PosterCarousel<Title extends Schemas['TitleSummary']>({
  titles,
  renderCaption,
}: PosterCarouselProps<Title>) {
  return (
    <View className="-mx-gutter">
      <FlatList
        horizontal
        data={titles}
        keyExtractor={(title) => title.id}
        initialNumToRender={INITIAL_POSTER_COUNT}
        windowSize={RENDERED_VIEWPORT_COUNT}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item: title }) => (
          <View className="mr-gap gap-1.5" style={{ width: CAROUSEL_POSTER_WIDTH }}>
            <TitlePoster title={title} width={CAROUSEL_POSTER_WIDTH} />
            {renderCaption?.(title)}
          </View>
        )}
      />
    </View>
  );
}
