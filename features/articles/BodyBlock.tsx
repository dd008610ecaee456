import { View } from 'react-native';

import { Text } from '@/components/Text';
import { LinkedTitleCard } from '@/features/contents/LinkedTitleCard';
import type { Schemas } from '@/lib/api/types';

import { ArticleFigure } from './ArticleFigure';
import type { Block, InlineNode } from './parseBody';
import { TextBlock } from './TextBlock';

export type BodyEmbeds = Pick<Schemas['Article'], 'bodyImages' | 'bodyTitles'>;

function ListBlock({ isOrdered, items }: { isOrdered: boolean; items: InlineNode[][] }) {
  return (
    <View role="list" className="gap-2">
      {items.map((content, index) => (
        <View key={index} role="listitem" className="flex-row gap-2.5">
          <Text
            aria-hidden={!isOrdered}
            hasTabularDigits
            variant="articleBody"
            color="accent"
            className="min-w-5 text-right"
          >
            {isOrdered ? `${index + 1}.` : '•'}
          </Text>
          <TextBlock type="p" content={content} className="flex-1" />
        </View>
      ))}
    </View>
  );
}

function SectionBreak() {
  const dot = <View className="h-1 w-1 rounded-full bg-foreground-subtle" />;

  return (
    <View role="separator" className="flex-row justify-center gap-4 py-4">
      {dot}
      {dot}
      {dot}
    </View>
  );
}

export function BodyBlock({ block, embeds }: { block: Block; embeds: BodyEmbeds }) {
  switch (block.type) {
    case 'p':
      return <TextBlock {...block} />;
    case 'h2':
    case 'h3':
      return <TextBlock {...block} className="-mb-1.5 pt-3" />;
    case 'blockquote':
      return (
        <View className="my-1 border-l-[3px] border-accent pl-4">
          <TextBlock {...block} />
        </View>
      );
    case 'ul':
    case 'ol':
      return <ListBlock isOrdered={block.type === 'ol'} items={block.items} />;
    case 'hr':
      return <SectionBreak />;
    case 'image': {
      const image = embeds.bodyImages.find(({ id }) => id === block.imageId);
      return <ArticleFigure image={image} caption={block.content} />;
    }
    case 'titleCard': {
      const title = embeds.bodyTitles.find(({ id }) => id === block.titleId);
      return title ? <LinkedTitleCard title={title} /> : null;
    }
  }
}
