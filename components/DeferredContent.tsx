import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts `children` after the screen's first paint. For content that starts below the viewport. */
export function DeferredContent({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
