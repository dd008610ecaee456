import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { AuthorByline } from '@/features/contents/AuthorByline';
import { FollowButton } from '@/features/follows/FollowButton';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getArticleCover, type CoverFields } from './getArticleCover';

export type HeaderFields = CoverFields &
  Pick<Schemas['ArticleSummary'], 'title' | 'tag' | 'author' | 'publishedAt' | 'editedAt'>;

type ArticleHeaderProps = {
  article: HeaderFields;
  readingMinutes: number;
};

/** Its top padding reserves the space of `ArticleBackdrop`. */
export function ArticleHeader({ article, readingMinutes }: ArticleHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { title, tag, author, publishedAt, editedAt } = article;

  return (
    <View className={`gap-2 ${getArticleCover(article) ? 'pt-36' : 'pt-3'}`}>
      <Text variant="overline">
        {joinMetadata([
          t(`articles.tags.${tag}`),
          t('articles.readingTime', { minutes: readingMinutes }),
        ])}
      </Text>
      <Text selectable role="heading" variant="articleHeadline" className="py-1">
        {title || t('articles.untitled')}
      </Text>
      <AuthorByline
        author={author}
        size="large"
        trailing={<FollowButton user={author} variant="outline" />}
        subtitle={joinMetadata([
          publishedAt && formatDate(publishedAt),
          editedAt && t('articles.editedOn', { date: formatDate(editedAt) }),
        ])}
      />
    </View>
  );
}
