import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { MarkerMapProps } from '@/lib/device/NativeMarkerMap';

const MAP_COLORS = {
  land: '#181C26',
  street: '#222836',
  avenue: '#333B4E',
  park: '#18302A',
  water: '#142A42',
};
const STREET_OFFSETS = Array.from({ length: 32 }, (_, index) => index * 19 + (index % 3) * 4 - 100);
const STREET_GRID_PATH = STREET_OFFSETS.map(
  (offset) => `M${offset} -100V500M-100 ${offset}H500`,
).join('');

/** An invented street plan: the preview has no map tiles. */
function StreetPlan() {
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 400 400"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={400} height={400} fill={MAP_COLORS.land} />
      <G transform="rotate(-16 200 200)">
        <Path d={STREET_GRID_PATH} stroke={MAP_COLORS.street} strokeWidth={1.5} />
        <Rect x={73} y={73} width={76} height={53} rx={6} fill={MAP_COLORS.park} />
        <Rect x={267} y={187} width={53} height={76} rx={6} fill={MAP_COLORS.park} />
        <Path
          d="M-100 174H500M242 -100V500M60 -100V500"
          stroke={MAP_COLORS.avenue}
          strokeWidth={3}
        />
      </G>
      <G fill="none">
        <Path
          d="M-20 290C70 250 130 370 230 340S350 290 420 330"
          stroke={MAP_COLORS.water}
          strokeWidth={22}
        />
        <Path
          d="M-10 30C150 10 330 60 350 190S300 360 310 410M150 410C170 280 120 200 200 -10"
          stroke={MAP_COLORS.avenue}
          strokeWidth={4}
        />
      </G>
    </Svg>
  );
}

/** Draws the markers at their true relative positions. */
export function BrowserMarkerMap({ initialRegion, markers, selectedId, onSelect }: MarkerMapProps) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = initialRegion;

  return (
    <View className="absolute inset-0">
      <StreetPlan />
      {markers.map(({ id, name, lat, lng }) => {
        const isSelected = id === selectedId;
        return (
          <View
            key={id}
            className={`absolute h-0 w-0 items-center justify-center ${isSelected ? 'z-10' : ''}`}
            style={{
              left: `${50 + (100 * (lng - longitude)) / longitudeDelta}%`,
              top: `${50 - (100 * (lat - latitude)) / latitudeDelta}%`,
            }}
          >
            <Touchable
              aria-label={name}
              className="min-h-touch min-w-touch items-center justify-center"
              onPress={() => onSelect(id)}
            >
              <View
                className={`items-center justify-center rounded-full border-2 border-background ${isSelected ? 'h-10 w-10 bg-accent' : 'h-8 w-8 bg-info'}`}
              >
                <Icon name="film" size={isSelected ? 20 : 15} color="on-accent" />
              </View>
            </Touchable>
            {isSelected && (
              <View aria-hidden className="pointer-events-none absolute bottom-6 w-48 items-center">
                <Text
                  variant="metadata"
                  weight="semibold"
                  color="foreground"
                  numberOfLines={1}
                  className="rounded-full bg-background px-2.5 py-1"
                >
                  {name}
                </Text>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
