import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { StandaloneContentType } from '@/features/contents/getContentPath';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { COUNT_ICON_SIZES, CountButton, type CountButtonSize } from './CountButton';
import { getCommentsPath } from './getCommentsPath';
import { LikeButton } from './LikeButton';
import type { LikeableContent } from './useLike';

export type CountedContent = LikeableContent & { commentCount: number };

type ContentCountsProps = {
  content: CountedContent;
  type: StandaloneContentType;
  size?: CountButtonSize;
};

/** The like and comment buttons of a card. Place it outside the card's own touch target. */
export function ContentCounts({ content, type, size = 'small' }: ContentCountsProps) {
  const { t } = useTranslation();

  return (
    <View className={`flex-row items-center ${size === 'large' ? 'gap-6' : 'gap-gap'}`}>
      <LikeButton content={content} size={size} />
      {type !== 'list' && (
        <CountButton
          aria-label={t('comments.count', { count: content.commentCount })}
          icon={
            <Icon
              name="chatbubble-outline"
              size={COUNT_ICON_SIZES[size]}
              color="foreground-muted"
            />
          }
          count={content.commentCount}
          size={size}
          onPress={() => router.navigate(getCommentsPath(type, content.id))}
        />
      )}
    </View>
  );
}
