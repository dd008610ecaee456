import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { COUNT_ICON_SIZES, CountButton, type CountButtonSize } from './CountButton';
import { useLike, type LikeableContent } from './useLike';

const PULSE_SCALE = 1.3;
const PULSE_DURATION_MS = 90;

type LikeButtonProps = { content: LikeableContent; size?: CountButtonSize };

export function LikeButton({ content, size = 'large' }: LikeButtonProps) {
  const { t } = useTranslation();
  const { isLiked, likeCount, toggleLike } = useLike(content);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    playToggleHaptic();
    if (!isLiked) {
      scale.set(
        withSequence(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), withSpring(1)),
      );
    }
    toggleLike();
  }

  return (
    <CountButton
      aria-label={t(isLiked ? 'comments.unlike' : 'comments.like', { count: likeCount })}
      count={likeCount}
      size={size}
      onPress={handlePress}
      icon={
        <Animated.View style={pulseStyle}>
          <Icon
            name={isLiked ? 'heart' : 'heart-outline'}
            size={COUNT_ICON_SIZES[size]}
            color={isLiked ? 'like' : 'foreground-muted'}
          />
        </Animated.View>
      }
    />
  );
}
