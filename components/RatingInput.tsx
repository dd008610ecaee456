import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { playSelectionHaptic } from '@/lib/device/haptics';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { MAX_SCORE, SCORE_STEP, StarRow } from './StarRow';

const STAR_GAP = 10;
const PAN_THRESHOLD = 6;
const SCROLL_THRESHOLD = 12;
const PULSE_SCALE = 1.08;
const PULSE_DURATION_MS = 80;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type RatingInputProps = {
  score: number | null;
  /** Called once per tap, or when a slide ends. */
  onChange: (score: number) => void;
  /** Called with the score under the finger during a slide, and with `null` after it. */
  onPreview?: (score: number | null) => void;
  starSize?: number;
};

function clampScore(score: number): number {
  return Math.min(Math.max(score, SCORE_STEP), MAX_SCORE);
}

export function RatingInput({ score, onChange, onPreview, starSize = 38 }: RatingInputProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const [previewScore, setPreviewScore] = useState<number | null>(null);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const cellWidth = starSize + STAR_GAP;

  function getScoreAtOffset(offsetX: number): number {
    return clampScore(Math.ceil(offsetX / cellWidth / SCORE_STEP) * SCORE_STEP);
  }

  function updatePreview(nextScore: number | null) {
    if (nextScore !== null && nextScore !== previewScore) {
      playSelectionHaptic();
    }
    setPreviewScore(nextScore);
    onPreview?.(nextScore);
  }

  function commitScore(nextScore: number) {
    playSelectionHaptic();
    scale.set(
      withSequence(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), withSpring(1)),
    );
    onChange(nextScore);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? SCORE_STEP : -SCORE_STEP;
    commitScore(clampScore((score ?? 0) + step));
  }

  const tapGesture = Gesture.Tap()
    .withTestId('rating-tap')
    .runOnJS(true)
    .maxDistance(SCROLL_THRESHOLD)
    .onStart((event) => commitScore(getScoreAtOffset(event.x)));

  // A vertical drag fails this gesture, which leaves it to the enclosing scroll view or sheet.
  const panGesture = Gesture.Pan()
    .withTestId('rating-pan')
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onUpdate((event) => updatePreview(getScoreAtOffset(event.x)))
    .onEnd((event, isCompleted) => {
      if (isCompleted) {
        commitScore(getScoreAtOffset(event.x));
      }
      updatePreview(null);
    });

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
      <View
        accessible
        collapsable={false}
        // `role="slider"` gives iOS no adjustable trait, without which VoiceOver cannot rate.
        accessibilityRole="adjustable"
        aria-label={t('common.yourRating')}
        // Native accessibility values are integers, so the range counts half stars.
        aria-valuemin={0}
        aria-valuemax={MAX_SCORE / SCORE_STEP}
        aria-valuenow={(score ?? 0) / SCORE_STEP}
        aria-valuetext={
          score === null
            ? t('common.notRated')
            : t('common.scoreOutOfFive', { score: format.formatScore(score) })
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        className="min-h-touch justify-center self-center"
      >
        <Animated.View style={pulseStyle}>
          <StarRow score={previewScore ?? score ?? 0} starSize={starSize} cellWidth={cellWidth} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
