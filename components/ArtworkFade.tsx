import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '@/lib/theme/applyOpacity';
import { COLORS } from '@/lib/theme/tokens';

const FADE_COLORS = [
  applyOpacity(COLORS.background, 0.45),
  applyOpacity(COLORS.background, 0.18),
  applyOpacity(COLORS.background, 0.78),
  COLORS.background,
] as const;
const FADE_LOCATIONS = [0, 0.25, 0.7, 1] as const;

/** Dims the artwork in its parent under the status bar and blends it into the background. */
export function ArtworkFade() {
  return (
    <LinearGradient
      colors={FADE_COLORS}
      locations={FADE_LOCATIONS}
      style={StyleSheet.absoluteFill}
    />
  );
}
