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
const SCRIM_LOCATIONS = [0.2, 0.58, 1] as const;

type ArtworkCardProps = Omit<TouchableProps, 'children' | 'className'> & {
  path: string;
  placeholderColor?: string;
  /** Moves the centered glyph of a title's backdrop to the upper right, clear of `children`. */
  isTitleBackdrop?: boolean;
  /** Drawn above `children` on its own background, since the scrim is faint there. */
  overline?: ReactNode;
  children: ReactNode;
};

/** A full-width image with `children` over its darkened lower edge. */
export function ArtworkCard({
  path,
  placeholderColor,
  isTitleBackdrop = false,
  overline,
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
        {overline ? (
          <View className="mb-1 self-start rounded-md bg-background/80 px-1.5 py-0.5">
            {overline}
          </View>
        ) : null}
        {children}
      </View>
    </Touchable>
  );
}
