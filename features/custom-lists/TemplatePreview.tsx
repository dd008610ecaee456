import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PosterImage } from '@/components/PosterImage';
import { PosterStack } from '@/components/PosterStack';
import { Text } from '@/components/Text';
import { starterTitlesQueryOptions } from '@/features/titles/queries';
import type { Schemas } from '@/lib/api/types';
import { POSTER_ASPECT_RATIO } from '@/lib/theme/tokens';

import type { CustomTemplate } from './templates';

const POSTER_INDEXES = [0, 1, 2];
const RANKED_POSTER_WIDTH = 19;
const YEAR_POSTER_WIDTH = 32;

interface PreviewProps {
  titles: Schemas['TitleSummary'][];
}

function PreviewPoster({ title, width }: { title?: Schemas['TitleSummary']; width: number }) {
  if (title) return <PosterImage title={title} width={width} />;
  return (
    <View
      className="rounded-poster-small bg-track"
      style={{ width, aspectRatio: POSTER_ASPECT_RATIO }}
    />
  );
}

function RankedPreview({ titles }: PreviewProps) {
  return POSTER_INDEXES.map((index) => (
    <View key={index} className="flex-row items-center gap-2 pb-1">
      <Text
        variant="label"
        weight="extrabold"
        color={index === 0 ? 'accent' : 'foreground-subtle'}
        hasTabularDigits
        allowFontScaling={false}
      >
        {index + 1}
      </Text>
      <PreviewPoster title={titles[index]} width={RANKED_POSTER_WIDTH} />
      <View className="flex-1 gap-1">
        <View className="h-1.5 rounded-full bg-foreground-subtle" />
        <View className="h-1.5 w-1/2 rounded-full bg-track" />
      </View>
    </View>
  ));
}

function YearPreview({ titles }: PreviewProps) {
  return (
    <View className="items-center gap-1">
      <Text variant="display" color="info" allowFontScaling={false}>
        {new Date().getFullYear()}
      </Text>
      <View className="flex-row gap-1">
        {POSTER_INDEXES.map((index) => (
          <PreviewPoster key={index} title={titles[index]} width={YEAR_POSTER_WIDTH} />
        ))}
      </View>
    </View>
  );
}

function BlankPreview() {
  return (
    <>
      <PosterStack titles={[]} />
      <View className="absolute top-8 self-center">
        <Icon name="add" size={24} color="foreground-muted" />
      </View>
    </>
  );
}

/** A decorative miniature of a list. Its posters are blank until the sample titles load. */
export function TemplatePreview({ template }: { template: CustomTemplate }) {
  const { data: titles = [] } = useQuery(starterTitlesQueryOptions);

  return (
    <View aria-hidden className="h-[108px]">
      {template === 'ranked' && <RankedPreview titles={titles} />}
      {template === 'themed' && <PosterStack titles={titles.slice(POSTER_INDEXES.length)} />}
      {template === 'year' && <YearPreview titles={titles.slice(-POSTER_INDEXES.length)} />}
      {template === 'blank' && <BlankPreview />}
    </View>
  );
}
