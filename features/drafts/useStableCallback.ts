import { useCallback, useEffect, useRef } from 'react';

/** Returns a function with a constant identity that calls the latest `callback`. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...callArguments: Arguments) => Result,
): (...callArguments: Arguments) => Result {
  const callbackRef = useRef(callback);

  useEffect(() => {
    callbackRef.current = callback;
  });

  return useCallback((...callArguments: Arguments) => callbackRef.current(...callArguments), []);
}
