import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

const TILES = [
  { field: 'watchedCount', icon: 'checkmark-circle', color: 'success' },
  { field: 'ratingCount', icon: 'star', color: 'accent' },
  { field: 'watchlistCount', icon: 'bookmark', color: 'info' },
  { field: 'listCount', icon: 'albums', color: 'violet' },
  { field: 'reviewCount', icon: 'create', color: 'coral' },
] as const;
/** These share the first row. The others fit in the second, except in a narrow window. */
const WIDE_TILE_COUNT = 2;

/** One tile for each kind of record that the upload contains. */
export function HistoryCounts({ preview }: { preview: Schemas['ImportPreview'] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const wideTileCount = useIsNarrowWindow() ? TILES.length : WIDE_TILE_COUNT;

  return (
    <View className="flex-row flex-wrap gap-2">
      {TILES.filter(({ field }) => preview[field] > 0).map(({ field, icon, color }, index) => (
        <Card
          key={field}
          tint={color}
          className={`max-w-full grow ${index < wideTileCount ? 'min-w-[48.5%]' : ''}`}
        >
          <View accessible>
            <View className="flex-row flex-wrap items-center gap-2">
              <Icon name={icon} size={18} color={color} />
              <Text variant="subheading" hasTabularDigits>
                {formatNumber(preview[field])}
              </Text>
            </View>
            <Text variant="metadata" color="foreground-muted">
              {t(`imports.counts.${field}`, { count: preview[field] })}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
