import { useIsOnline } from '@/lib/api/useIsOnline';

/** For a part outside `QueryView`. An offline query stays `isLoading` until its retry is paused. */
export function useShouldShowSkeleton({ isLoading }: { isLoading: boolean }): boolean {
  return useIsOnline() && isLoading;
}
