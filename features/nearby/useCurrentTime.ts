import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Returns epoch milliseconds, updated every minute, so that listings expire while on screen. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), millisecondsInMinute);
    return () => clearInterval(interval);
  }, []);
  return now;
}
