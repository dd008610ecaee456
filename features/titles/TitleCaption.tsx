import { View } from 'react-native';

import { AverageRating } from '@/components/AverageRating';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';

type TitleCaptionProps = {
  title: Schemas['TitleSummary'];
  /** A further line, such as a character's name. */
  detail?: string | null;
};

/** The year, average and name under a poster in a grid. */
export function TitleCaption({ title, detail }: TitleCaptionProps) {
  return (
    <View className="pb-1">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="metadata" hasTabularDigits>
          {title.year}
        </Text>
        <AverageRating average={title.avgRating} />
      </View>
      <Text aria-hidden variant="metadata" weight="semibold" color="foreground" numberOfLines={2}>
        {title.name}
      </Text>
      {detail ? (
        <Text variant="metadata" color="foreground-muted" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
