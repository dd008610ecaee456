import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Counts down by the clock, because timers pause while the user is in their mail app. */
export function useCountdown(durationSeconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const intervalId = setInterval(() => {
      const seconds = Math.round((Date.now() - startedAt) / millisecondsInSecond);
      setElapsedSeconds(Math.min(seconds, durationSeconds));
    }, millisecondsInSecond);
    return () => clearInterval(intervalId);
  }, [startedAt, durationSeconds]);

  function restartCountdown() {
    setStartedAt(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds: durationSeconds - elapsedSeconds, restartCountdown };
}
