import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/lib/i18n/useTranslation';
import { useIsOnline } from '@/lib/api/useIsOnline';

import { Icon } from './Icon';
import { Text } from './Text';

/** An online edit normally syncs within this delay, so its marker never appears. */
const PENDING_DELAY_MS = 1000;

const STATUSES = {
  pending: { icon: 'time-outline', color: 'accent' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
} as const;

export function PendingMarker({ status }: { status: keyof typeof STATUSES }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setHasDelayElapsed(true), PENDING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (status === 'pending' && isOnline && !hasDelayElapsed) {
    return null;
  }
  const { icon, color } = STATUSES[status];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={14} color={color} />
      <Text variant="metadata" color={color} className="shrink">
        {t(`common.${status}`)}
      </Text>
    </View>
  );
}
