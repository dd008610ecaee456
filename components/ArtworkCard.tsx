import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { applyOpacity } from '@/lib/theme/applyOpacity';
import { COLORS } from '@/lib/theme/tokens';

import { RemoteImage } from './RemoteImage';
import { Touchable, type TouchableProps } from './Touchable';

const SCRIM_COLORS = [
  applyOpacity(COLORS.background, 0),
  applyOpacity(COLORS.background, 0.72),
  applyOpacity(COLORS.background, 0.92),
] as const;
const SCRIM_LOCATIONS = [0.25, 0.66, 1] as const;

type ArtworkCardProps = Omit<TouchableProps, 'children' | 'className'> & {
  path: string;
  placeholderColor?: string;
  /** Moves the centered glyph of a title's backdrop to the upper right, clear of `children`. */
  isTitleBackdrop?: boolean;
  children: ReactNode;
};

/** A full-width image with `children` over its darkened lower edge. */
export function ArtworkCard({
  path,
  placeholderColor,
  isTitleBackdrop = false,
  children,
  ...touchableProps
}: ArtworkCardProps) {
  const { width } = useWindowDimensions();

  return (
    <Touchable className="overflow-hidden rounded-card" {...touchableProps}>
      <RemoteImage
        path={path}
        displayWidth={width}
        placeholderColor={placeholderColor}
        className={`absolute ${isTitleBackdrop ? 'bottom-0 left-0 h-[126%] w-[146%]' : 'inset-0'}`}
      />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <View className="min-h-56 justify-end gap-1 rounded-card border border-divider p-4 pt-28">
        {children}
      </View>
    </Touchable>
  );
}
