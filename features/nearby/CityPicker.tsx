import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { EmptyView } from '@/components/EmptyView';
import { joinMetadata } from '@/components/joinMetadata';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { SearchField } from '@/components/SearchField';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { useScrollPadding } from '@/components/useScrollPadding';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import { SEARCH_DEBOUNCE_MS } from '@/features/titles/useTitleSearch';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS } from '@/lib/theme/tokens';

import { getCityLocation, type NearbyLocation } from './locationStore';
import { getCitySearchQueryOptions } from './queries';
import type { DevicePosition } from './useDevicePosition';

function PositionOptions({ status, requestPosition }: DevicePosition) {
  const { t } = useTranslation();
  const { geolocation } = useDeviceAdapters();
  const isLocating = status === 'locating';

  return (
    <>
      {(status === 'denied' || status === 'unavailable') && (
        <Notice message={t(`nearby.positionFailures.${status}`)} className="my-1" />
      )}
      <MenuRow
        icon="navigate-outline"
        label={t('nearby.useLocation')}
        disabled={isLocating}
        accessory={isLocating ? <ActivityIndicator color={COLORS.foreground} /> : null}
        onPress={requestPosition}
      />
      {status === 'denied' && (
        <MenuRow
          icon="settings-outline"
          label={t('nearby.openSettings')}
          onPress={() => void geolocation.openSettings()}
        />
      )}
    </>
  );
}

type CityPickerProps = {
  position: DevicePosition;
  /** Must keep its identity between renders. */
  onSelect: (location: NearbyLocation) => void;
};

export function CityPicker({ position, onSelect }: CityPickerProps) {
  const { t } = useTranslation();
  const { getCountryLabel } = useCatalogLabels();
  const scrollPadding = useScrollPadding();
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string>();
  const searchText = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const query = useQuery(getCitySearchQueryOptions(searchText));

  // The return key selects the first suggestion, which may not have arrived yet.
  const isSubmitted = submittedText === searchText && !query.isPlaceholderData;
  const submittedCity = isSubmitted ? query.data?.items[0] : undefined;
  useEffect(() => {
    if (submittedCity) onSelect(getCityLocation(submittedCity));
  }, [submittedCity, onSelect]);

  return (
    <View className="flex-1 gap-2 pt-1">
      <SearchField
        autoFocus
        autoCapitalize="words"
        value={text}
        placeholder={t('nearby.cityField')}
        onChangeText={setText}
        onSubmitEditing={() => setSubmittedText(text.trim())}
      />
      <View className="-mx-gutter flex-1">
        <KeyboardAwareScrollView
          contentContainerStyle={{ flexGrow: 1, ...scrollPadding }}
          keyboardShouldPersistTaps="handled"
        >
          {searchText === '' ? (
            <PositionOptions {...position} />
          ) : (
            <QueryView query={query} skeleton={<RowListSkeleton image={null} />}>
              {({ items }) =>
                items.length === 0 ? (
                  <EmptyView
                    icon="search-outline"
                    title={t('nearby.noCityTitle')}
                    message={t('nearby.noCityMessage')}
                  />
                ) : (
                  items.map((city) => (
                    <MenuRow
                      key={city.id}
                      icon="location-outline"
                      label={city.name}
                      description={joinMetadata([
                        city.regionName,
                        getCountryLabel(city.countryCode),
                      ])}
                      accessory={null}
                      onPress={() => onSelect(getCityLocation(city))}
                    />
                  ))
                )
              }
            </QueryView>
          )}
        </KeyboardAwareScrollView>
      </View>
    </View>
  );
}
