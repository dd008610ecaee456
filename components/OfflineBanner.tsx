import { router } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '@/lib/api/useIsOnline';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { usePendingMutationCount } from '@/lib/offline/useMutationQueue';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** In points at the default text size. Below it, only the icon says "offline" beside a count. */
const MIN_FULL_STATUS_WIDTH = 230;

/** Renders nothing while online. `ScreenHeader` and `TabHeader` already include it. */
export function OfflineBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pendingCount = usePendingMutationCount();
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);

  if (isOnline) {
    return null;
  }

  const isCompact = availableWidth / fontScale < MIN_FULL_STATUS_WIDTH;
  const status = t('common.offlineStatus', { count: pendingCount });
  const pill = (
    <View className="my-1 min-h-9 flex-row items-center gap-1 rounded-full border border-outline bg-surface-raised px-2.5">
      <Icon name="cloud-offline-outline" size={16} />
      <Text variant="metadata" weight="semibold" color="foreground" className="shrink">
        {isCompact && pendingCount > 0 ? t('common.pendingCount', { count: pendingCount }) : status}
      </Text>
    </View>
  );

  return (
    <View
      role="status"
      aria-live="polite"
      className={className}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <View className="max-w-full self-center">
        {pendingCount > 0 ? (
          <Touchable aria-label={status} onPress={() => router.push('/sheets/pending-edits')}>
            {pill}
          </Touchable>
        ) : (
          pill
        )}
      </View>
    </View>
  );
}
