import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { VideoPlayer } from '@/components/VideoPlayer';

const MAX_WINDOW_HEIGHT_FRACTION = 0.45;

type PinnedPlayerProps = { mediaUrl: string; aspectRatio: number };

/** Stays above the comments. It collapses and pauses while the keyboard is visible. */
export function PinnedPlayer({ mediaUrl, aspectRatio }: PinnedPlayerProps) {
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const playerHeight = Math.min(width / aspectRatio, height * MAX_WINDOW_HEIGHT_FRACTION);

  return (
    <View style={{ height: isKeyboardVisible ? 0 : playerHeight }}>
      <VideoPlayer path={mediaUrl} isHidden={isKeyboardVisible} className="flex-1" />
    </View>
  );
}
