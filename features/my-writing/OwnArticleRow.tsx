import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { joinMetadata } from '@/components/joinMetadata';
import { PendingMarker } from '@/components/PendingMarker';
import { RemoteImage } from '@/components/RemoteImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openEditor } from '@/features/article-editor/editorNavigation';
import { isDraftSave } from '@/features/article-editor/mutations';
import { getArticleCover } from '@/features/articles/getArticleCover';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useSyncStatus } from '@/lib/offline/useMutationQueue';

import { OwnArticleMenu } from './OwnArticleMenu';
import type { OwnArticle } from './useOwnArticles';

/** The width of a 16:9 cover that fills the square thumbnail. */
const COVER_DISPLAY_WIDTH = 100;
const TITLE_STYLE = { fontSize: 19, lineHeight: 23 };

function CoverThumbnail({ article }: { article: OwnArticle }) {
  const cover = getArticleCover(article);
  if (cover) {
    return (
      <RemoteImage
        {...cover}
        displayWidth={COVER_DISPLAY_WIDTH}
        className="h-12 w-12 rounded-poster-small"
      />
    );
  }
  return (
    <View className="h-12 w-12 items-center justify-center rounded-poster-small bg-surface-raised">
      <Icon name="document-text-outline" color="foreground-subtle" />
    </View>
  );
}

export function OwnArticleRow({ article }: { article: OwnArticle }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const syncStatus = useSyncStatus((mutation) => isDraftSave(mutation, article.id));
  const title = article.title || t('articles.untitled');

  function openArticle() {
    if (article.status === 'draft') openEditor(article.id);
    else router.push(`/articles/${article.id}`);
  }

  return (
    <View className="flex-row items-center">
      <Touchable className="flex-1 flex-row gap-gap py-3.5" onPress={openArticle}>
        <CoverThumbnail article={article} />
        <View className="flex-1 gap-1">
          <Text
            variant="articleTitle"
            color={article.title ? 'foreground' : 'foreground-muted'}
            numberOfLines={2}
            style={TITLE_STYLE}
          >
            {title}
          </Text>
          {article.excerpt !== '' && (
            <Text variant="metadata" color="foreground-muted" numberOfLines={2}>
              {article.excerpt}
            </Text>
          )}
          <Text variant="metadata">
            {joinMetadata([
              t(`articles.tags.${article.tag}`),
              article.updatedAt && format.formatRelativeTime(article.updatedAt),
            ])}
          </Text>
          {article.status === 'published' && article.hasUnpublishedChanges && (
            <Text variant="metadata" weight="semibold" color="accent">
              {t('myWriting.unpublishedChanges')}
            </Text>
          )}
          {article.status === 'hidden' && (
            <Text variant="metadata" weight="semibold" color="danger">
              {t('myWriting.hidden')}
            </Text>
          )}
          {syncStatus !== 'synced' && <PendingMarker status={syncStatus} />}
        </View>
      </Touchable>
      {/* The key closes an open menu when the list recycles this row for another article. */}
      <OwnArticleMenu key={article.id} article={article} />
    </View>
  );
}
