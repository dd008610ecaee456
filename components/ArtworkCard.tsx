import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { applyOpacity } from '@/lib/theme/applyOpacity';
import { COLORS } from '@/lib/theme/tokens';

import { RemoteImage } from './RemoteImage';
import { Touchable, type TouchableProps } from './Touchable';

const SCRIM_MIDDLE_COLOR = applyOpacity(COLORS.background, 0.72);
const UPPER_SCRIM_COLORS = [applyOpacity(COLORS.background, 0), SCRIM_MIDDLE_COLOR] as const;
const LOWER_SCRIM_COLORS = [SCRIM_MIDDLE_COLOR, applyOpacity(COLORS.background, 0.92)] as const;

// The upper part has a fixed height, so that it ends at the first line however tall the text is.
const styles = StyleSheet.create({
  upperScrim: { marginTop: 46, height: 88 },
  lowerScrim: { flex: 1 },
});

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
      <View className="absolute inset-0">
        <LinearGradient colors={UPPER_SCRIM_COLORS} style={styles.upperScrim} />
        <LinearGradient colors={LOWER_SCRIM_COLORS} style={styles.lowerScrim} />
      </View>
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
