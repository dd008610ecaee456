import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { joinMetadata } from '@/components/joinMetadata';
import { PosterImage } from '@/components/PosterImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UserAvatar } from '@/components/UserAvatar';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { NotificationHeadline } from './NotificationHeadline';

const GROUPED_AVATAR_SIZE = 28;
const POSTER_WIDTH = 36;
const TYPE_BADGES = {
  like: { icon: 'heart', className: 'bg-like' },
  comment: { icon: 'chatbubble', className: 'bg-info' },
  reply: { icon: 'arrow-undo', className: 'bg-info' },
  follow: { icon: 'person-add', className: 'bg-success' },
  communityPost: { icon: 'people', className: 'bg-violet' },
} as const;

function ActorAvatars({ notification }: { notification: Schemas['Notification'] }) {
  const { type, actor, previousActor } = notification;
  const badge = TYPE_BADGES[type];

  return (
    <View className="h-touch w-touch">
      {previousActor ? (
        <>
          <View className="absolute -right-1 -top-1">
            <UserAvatar user={previousActor} size={GROUPED_AVATAR_SIZE} />
          </View>
          <View className="absolute -bottom-0.5 -left-0.5 rounded-full border-2 border-background">
            <UserAvatar user={actor} size={GROUPED_AVATAR_SIZE} />
          </View>
        </>
      ) : (
        <UserAvatar user={actor} />
      )}
      <View
        className={`absolute -bottom-1 -right-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-background ${badge.className}`}
      >
        <Icon name={badge.icon} size={11} color="background" />
      </View>
    </View>
  );
}

type NotificationRowProps = { notification: Schemas['Notification']; isNew: boolean };

export function NotificationRow({ notification, isNew }: NotificationRowProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { excerpt, path, subjectName, title, updatedAt } = notification;

  return (
    <Touchable
      className="flex-row items-start gap-3.5 py-3.5"
      onPress={() => router.navigate(path)}
    >
      <ActorAvatars notification={notification} />
      <View className="flex-1 gap-1">
        <NotificationHeadline notification={notification} />
        {excerpt ? (
          <View className="my-0.5 border-l-2 border-outline pl-2.5">
            <Text variant="label" weight="regular" numberOfLines={2}>
              {excerpt}
            </Text>
          </View>
        ) : null}
        <View className="flex-row items-center gap-1.5">
          {isNew && (
            <View
              role="img"
              aria-label={t('notifications.unread')}
              className="h-2 w-2 rounded-full bg-accent"
            />
          )}
          <Text variant="metadata" numberOfLines={1} className="flex-1">
            {joinMetadata([format.formatRelativeTime(updatedAt), subjectName])}
          </Text>
        </View>
      </View>
      {title && <PosterImage title={title} width={POSTER_WIDTH} />}
    </Touchable>
  );
}
