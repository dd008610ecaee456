import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UserAvatar } from '@/components/UserAvatar';
import { openProfile } from '@/features/profile/profileNavigation';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

const SIZES = {
  small: {
    avatarSize: 28,
    nameVariant: 'label',
    textClassName: 'flex-row flex-wrap items-baseline gap-x-2',
  },
  large: { avatarSize: 38, nameVariant: 'rowTitle', textClassName: '' },
} as const;

type AuthorBylineProps = {
  /** Null for a deleted account. */
  author: Schemas['UserSummary'] | null;
  /** Beside the name when small, below it when large. */
  subtitle?: string | null;
  size?: keyof typeof SIZES;
  trailing?: ReactNode;
};

export function AuthorByline({ author, subtitle, size = 'large', trailing }: AuthorBylineProps) {
  const { t } = useTranslation();
  const { avatarSize, nameVariant, textClassName } = SIZES[size];

  return (
    <View className="flex-row items-center gap-2.5">
      {/* The negative margin keeps the touch target from adding to the row's height. */}
      <Touchable
        role="link"
        disabled={!author}
        className="-my-2 flex-1 flex-row items-center gap-2.5 py-2"
        onPress={() => author && openProfile(author)}
      >
        {author ? (
          <UserAvatar user={author} size={avatarSize} />
        ) : (
          <IconCircle icon="person" diameter={avatarSize} color="foreground-subtle" />
        )}
        <View className={`flex-1 ${textClassName}`}>
          <Text
            variant={nameVariant}
            color={author ? 'foreground' : 'foreground-subtle'}
            numberOfLines={size === 'large' ? 2 : 1}
          >
            {author?.displayName ?? t('contents.deletedUser')}
          </Text>
          {subtitle ? <Text variant="metadata">{subtitle}</Text> : null}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
