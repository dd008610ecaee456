import { View } from 'react-native';

import { Text } from '@/components/Text';
import { TitleRow } from '@/components/TitleRow';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useLocalTimeFormatter } from './localTimes';

type BroadcastRowProps = { broadcast: Schemas['Broadcast']; isOnNow: boolean };

export function BroadcastRow({ broadcast, isOnNow }: BroadcastRowProps) {
  const { t } = useTranslation();
  const { formatStartTime } = useLocalTimeFormatter();
  const { title, titleName, episodeName } = broadcast;
  const timeLabel = formatStartTime(broadcast);
  const hasDayPeriod = timeLabel.length > 'HH:mm'.length;

  const startTime = (
    <View className={hasDayPeriod ? 'min-w-[76px]' : 'min-w-11'}>
      <Text variant="label" color={isOnNow ? 'accent' : 'foreground-muted'} hasTabularDigits>
        {timeLabel}
      </Text>
      {isOnNow && (
        <Text variant="metadata" color="accent">
          {t('nearby.onNow')}
        </Text>
      )}
    </View>
  );

  if (title) {
    return <TitleRow title={title} subtitle={episodeName ?? undefined} leading={startTime} />;
  }
  return (
    <View accessible className="flex-row items-center gap-gap py-2">
      {startTime}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={2}>
          {titleName}
        </Text>
        {episodeName ? (
          <Text variant="metadata" numberOfLines={2}>
            {episodeName}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
