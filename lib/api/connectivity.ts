import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getApiBaseUrl } from './baseUrl';

/** Feeds reachability and foreground state to TanStack Query. Returns the function that stops it. */
export function startConnectivityMonitor(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${getApiBaseUrl()}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    // The operating system's check reports on the internet, not on this server.
    useNativeReachability: false,
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
    // Both fields are null until the first check completes, which counts as online.
    onlineManager.setOnline(state.isConnected !== false && state.isInternetReachable !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
  });

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
