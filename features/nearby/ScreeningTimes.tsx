import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { Screening } from './groupShowtimes';
import { useLocalTimeFormatter } from './localTimes';

export function TimeList({ caption, times }: { caption: string; times: string[] }) {
  return (
    <View className="gap-1.5">
      {caption ? <Text variant="metadata">{caption}</Text> : null}
      <View className="flex-row flex-wrap gap-1.5 pt-0.5">
        {[...new Set(times)].map((time) => (
          <View key={time} className="rounded-lg bg-surface-raised px-2.5 py-1.5">
            <Text variant="label" hasTabularDigits>
              {time}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function ScreeningTimes({
  screening,
  dayLabel,
}: {
  screening: Screening;
  dayLabel?: string;
}) {
  const { t } = useTranslation();
  const { formatStartTime } = useLocalTimeFormatter();
  const { version, showtimes } = screening;

  return (
    <TimeList
      caption={joinMetadata([dayLabel, version !== 'unknown' && t(`nearby.versions.${version}`)])}
      times={showtimes.map(formatStartTime)}
    />
  );
}
