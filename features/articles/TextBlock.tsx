import { Text } from '@/components/Text';

import { InlineContent } from './InlineContent';
import type { InlineNode } from './parseBody';

export const TEXT_BLOCKS = {
  p: { styles: [], variant: 'articleBody' },
  h2: { styles: ['strong'], variant: 'articleTitle', role: 'heading' },
  h3: {
    styles: ['strong'],
    variant: 'articleTitle',
    role: 'heading',
    style: { fontSize: 20, lineHeight: 25 },
  },
  blockquote: { styles: ['em'], variant: 'articleBody', style: { fontSize: 21, lineHeight: 29 } },
  caption: {
    styles: [],
    variant: 'articleBody',
    color: 'foreground-muted',
    style: { fontSize: 16, lineHeight: 21 },
  },
} as const;

type TextBlockProps = {
  type: keyof typeof TEXT_BLOCKS;
  content: InlineNode[];
  className?: string;
};

export function TextBlock({ type, content, className }: TextBlockProps) {
  const { styles, ...textProps } = TEXT_BLOCKS[type];

  return (
    <Text selectable className={className} {...textProps}>
      <InlineContent nodes={content} styles={styles} />
    </Text>
  );
}
