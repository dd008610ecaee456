import { router } from 'expo-router';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useUnreadCount } from './queries';
import { usePullOnFocus } from './usePullOnFocus';

const MAX_BADGE_COUNT = 99;
const BADGE_TEXT_STYLE = { fontSize: 11, lineHeight: 14 };

export function NotificationBell() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  usePullOnFocus();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={t('notifications.bell', { count: unreadCount })}
        onPress={() => router.navigate('/notifications')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-background bg-accent px-1"
        >
          <Text color="on-accent" weight="bold" allowFontScaling={false} style={BADGE_TEXT_STYLE}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
