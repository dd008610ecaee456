import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

type VenueHeadingProps = {
  /** A theater or a channel. */
  venue: { name: string; isSample: boolean; address?: string | null; distanceKm?: number };
  variant?: 'section' | 'rowTitle';
};

export function VenueHeading({ venue, variant = 'section' }: VenueHeadingProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();

  return (
    <View>
      <View className="flex-row items-center gap-gap">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text role="heading" variant={variant} className="shrink">
            {venue.name}
          </Text>
          {venue.isSample && (
            <View className="rounded-md border border-outline px-1.5">
              <Text variant="metadata">{t('nearby.sample')}</Text>
            </View>
          )}
        </View>
        {venue.distanceKm !== undefined && (
          <Text variant="metadata">{formatDistance(venue.distanceKm)}</Text>
        )}
      </View>
      {venue.address ? <Text variant="metadata">{venue.address}</Text> : null}
    </View>
  );
}
