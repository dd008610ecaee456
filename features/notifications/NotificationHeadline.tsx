import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** Names are inserted after translation, so that they can be bold wherever a language puts them. */
const NAME_TOKENS = { actor: '<actor>', previousActor: '<previousActor>' };
const NAME_TOKEN_PATTERN = /<(actor|previousActor)>/;

function getMessageKey({ type, contentType }: Schemas['Notification']) {
  if (type !== 'like' && type !== 'comment') return `notifications.${type}` as const;

  const subjectType = contentType ?? 'post';
  if (type === 'like') return `notifications.like.${subjectType}` as const;
  return subjectType === 'list' || subjectType === 'comment'
    ? 'notifications.reply'
    : (`notifications.comment.${subjectType}` as const);
}

export function NotificationHeadline({ notification }: { notification: Schemas['Notification'] }) {
  const { t } = useTranslation();
  const message = t(getMessageKey(notification), {
    ...NAME_TOKENS,
    count: notification.actorCount - 1,
  });

  return (
    <Text color="foreground-muted">
      {message.split(NAME_TOKEN_PATTERN).map((part) =>
        part === 'actor' || part === 'previousActor' ? (
          <Text key={part} weight="semibold">
            {notification[part]?.displayName}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}
