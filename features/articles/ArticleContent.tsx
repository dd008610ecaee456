import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ArticleHeader, type HeaderFields } from './ArticleHeader';
import { BodyBlock, type BodyEmbeds } from './BodyBlock';
import { estimateReadingMinutes } from './bodyText';
import { parseBody } from './parseBody';

type ArticleContentProps = {
  /** An article from the API, or the editor's unsaved fields. */
  article: HeaderFields & BodyEmbeds & { bodyHtml: string };
  /** Shown between the byline and the body. */
  notice?: ReactNode;
};

/** The headline, byline and body. Place it in an `ArtworkLayout` over an `ArticleBackdrop`. */
export function ArticleContent({ article, notice }: ArticleContentProps) {
  const { bodyHtml, bodyImages, bodyTitles } = article;
  const readingMinutes = useMemo(() => estimateReadingMinutes(bodyHtml), [bodyHtml]);
  // Memoized so that a like, which replaces `article`, does not render a long body again.
  const body = useMemo(
    () =>
      parseBody(bodyHtml).map((block, index) => (
        <BodyBlock key={index} block={block} embeds={{ bodyImages, bodyTitles }} />
      )),
    [bodyHtml, bodyImages, bodyTitles],
  );

  return (
    <View className="gap-4">
      <ArticleHeader article={article} readingMinutes={readingMinutes} />
      {notice}
      {body}
    </View>
  );
}
