import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** The tag and the reading time on a card. */
export function ArticleOverline({ article }: { article: Schemas['ArticleSummary'] }) {
  const { t } = useTranslation();

  return (
    <Text variant="overline">
      {joinMetadata([
        t(`articles.tags.${article.tag}`),
        t('articles.shortReadingTime', { minutes: article.readingMinutes }),
      ])}
    </Text>
  );
}
