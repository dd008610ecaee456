import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { COLORS } from '@/lib/theme/tokens';

import { showToast } from './showToast';

/** Returns a scroll view's `refreshControl`, which spins for a pull but not a background refetch. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  if (!onRefresh) {
    return undefined;
  }

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      // An offline refetch is paused and does not settle until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => void handleRefresh()}
      tintColor={COLORS['foreground-muted']}
      colors={[COLORS.accent]}
      progressBackgroundColor={COLORS['surface-raised']}
    />
  );
}
