import { Image } from 'expo-image';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { clampTransform, IDENTITY_TRANSFORM, type Size, type ZoomTransform } from './imageGeometry';

const DOUBLE_TAP_SCALE = 2.5;

type ZoomableImageProps = {
  uri: string;
  /** A smaller, cached rendition that shows until `uri` has loaded. */
  placeholderUri?: string;
  /** The drawn size before zooming. */
  size: Size;
  /** The centered area that the image may not be dragged out of. */
  frame: Size;
  transform: SharedValue<ZoomTransform>;
};

/** Fills its parent and writes drags, pinches and double taps to `transform`. */
export function ZoomableImage({ uri, placeholderUri, size, frame, transform }: ZoomableImageProps) {
  function getZoomedTransform(factor: number): ZoomTransform {
    'worklet';
    const current = transform.get();
    const { scale } = clampTransform({ ...current, scale: current.scale * factor }, size, frame);
    const scaleRatio = scale / current.scale;
    return clampTransform(
      { scale, x: current.x * scaleRatio, y: current.y * scaleRatio },
      size,
      frame,
    );
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, size, frame));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    transform.set(getZoomedTransform(scaleChange));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      const isZoomed = transform.get().scale > 1;
      transform.set(
        withTiming(isZoomed ? IDENTITY_TRANSFORM : getZoomedTransform(DOUBLE_TAP_SCALE)),
      );
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch))}>
      <View collapsable={false} className="absolute inset-0 items-center justify-center">
        <Animated.View style={[{ pointerEvents: 'none' }, animatedStyle]}>
          <Image
            source={uri}
            placeholder={placeholderUri}
            placeholderContentFit="cover"
            accessibilityLabel=""
            style={size}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
