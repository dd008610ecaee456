import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { LIMITS } from '@/lib/api/generated/limits';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ProgressRing } from './ProgressRing';

const TIME_LIMIT_MS = LIMITS.quiz.secondsPerQuestion * millisecondsInSecond;
const TICK_INTERVAL_MS = 200;
const TICK_TIMING = { duration: TICK_INTERVAL_MS, easing: Easing.linear };
const WARNING_SECONDS = 5;

interface TimerRingProps {
  /** In epoch milliseconds. */
  deadline: number;
  isRunning: boolean;
  size: number;
  onTimeout: () => void;
}

/** Reads the clock instead of counting ticks, because timers pause in the background. */
function getRemainingMs(deadline: number): number {
  return Math.max(deadline - Date.now(), 0);
}

export function TimerRing({ deadline, isRunning, size, onTimeout }: TimerRingProps) {
  const { t } = useTranslation();
  const [remainingMs, setRemainingMs] = useState(() => getRemainingMs(deadline));
  const progress = useSharedValue(remainingMs / TIME_LIMIT_MS);
  const notifyTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isRunning) return undefined;

    const intervalId = setInterval(() => {
      const nextRemainingMs = getRemainingMs(deadline);
      setRemainingMs(nextRemainingMs);
      progress.set(withTiming(nextRemainingMs / TIME_LIMIT_MS, TICK_TIMING));
      if (nextRemainingMs === 0) {
        clearInterval(intervalId);
        notifyTimeout();
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [deadline, isRunning, progress]);

  const remainingSeconds = Math.ceil(remainingMs / millisecondsInSecond);
  return (
    <ProgressRing
      progress={progress}
      size={size}
      color={remainingSeconds <= WARNING_SECONDS ? 'danger' : 'accent'}
      label={t('quizzes.secondsLeft', { count: remainingSeconds })}
    >
      <Text hasTabularDigits allowFontScaling={false} variant="heading">
        {remainingSeconds}
      </Text>
    </ProgressRing>
  );
}
