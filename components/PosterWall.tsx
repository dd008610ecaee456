import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import posterWallImage from '@/assets/poster-wall.webp';

import { ArtworkFade } from './ArtworkFade';

/** Fills its parent with bundled posters that fade into the background. */
export function PosterWall() {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Image
        source={posterWallImage}
        accessibilityLabel=""
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
      <ArtworkFade />
    </View>
  );
}
