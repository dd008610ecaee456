import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { TitleRow } from '@/components/TitleRow';
import { useIsLargeText } from '@/components/useIsLargeText';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useLocalTimeFormatter } from './localTimes';

type Broadcast = Schemas['Broadcast'];

function ProgramSummary({
  broadcast: { title, titleName, episodeName },
}: {
  broadcast: Broadcast;
}) {
  const { t } = useTranslation();

  if (title) {
    const subtitle =
      episodeName ?? joinMetadata([title.year, t(`common.titleKinds.${title.kind}`)]);
    return <TitleRow title={title} subtitle={subtitle} />;
  }
  return (
    <View accessible className="gap-0.5 py-2">
      <Text variant="rowTitle" numberOfLines={2}>
        {titleName}
      </Text>
      {episodeName ? (
        <Text variant="metadata" numberOfLines={2}>
          {episodeName}
        </Text>
      ) : null}
    </View>
  );
}

export function BroadcastRow({ broadcast, isOnNow }: { broadcast: Broadcast; isOnNow: boolean }) {
  const { t } = useTranslation();
  const { formatStartTime } = useLocalTimeFormatter();
  const programClassName = useIsLargeText() ? 'w-full' : 'flex-1';
  const timeLabel = formatStartTime(broadcast);
  const hasDayPeriod = timeLabel.length > 'HH:mm'.length;

  return (
    <View className="flex-row flex-wrap items-center gap-x-gap">
      <View accessible className={hasDayPeriod ? 'min-w-[76px]' : 'min-w-11'}>
        <Text variant="label" color={isOnNow ? 'accent' : 'foreground-muted'} hasTabularDigits>
          {timeLabel}
        </Text>
        {isOnNow && (
          <Text variant="metadata" color="accent">
            {t('nearby.onNow')}
          </Text>
        )}
      </View>
      <View className={programClassName}>
        <ProgramSummary broadcast={broadcast} />
      </View>
    </View>
  );
}
