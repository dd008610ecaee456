import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import { COLORS } from '@/lib/theme/tokens';

import type { Coordinates } from './geolocation';

export interface MarkerMapProps {
  initialRegion: Region;
  markers: (Coordinates & { id: string; name: string })[];
  selectedId: string;
  onSelect: (markerId: string) => void;
}

/** On Android, `MapView` crashes unless the library's config plugin gave the build a Maps key. */
export function isNativeMapAvailable(): boolean {
  const plugins = Constants.expoConfig?.plugins ?? [];
  return Platform.OS === 'ios' || plugins.some((plugin) => plugin[0] === 'react-native-maps');
}

/** Fills its parent. */
export function NativeMarkerMap({ initialRegion, markers, selectedId, onSelect }: MarkerMapProps) {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle="dark"
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      pitchEnabled={false}
    >
      {markers.map(({ id, name, lat, lng }) => (
        <Marker
          key={id}
          title={name}
          coordinate={{ latitude: lat, longitude: lng }}
          pinColor={id === selectedId ? COLORS.accent : COLORS.info}
          onPress={() => onSelect(id)}
        />
      ))}
    </MapView>
  );
}
