import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArtworkFade } from './ArtworkFade';
import { RemoteImage } from './RemoteImage';

type ArtworkBackdropProps = {
  path: string | undefined;
  /** Measured from the bottom of the status bar. */
  height: number;
  placeholderColor?: string;
  blurRadius?: number;
};

export function ArtworkBackdrop({ height, ...imageProps }: ArtworkBackdropProps) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  return (
    <View className="absolute inset-x-0 top-0" style={{ height: insets.top + height }}>
      <RemoteImage displayWidth={width} className="absolute inset-0" {...imageProps} />
      <ArtworkFade />
    </View>
  );
}
