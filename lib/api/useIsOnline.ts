import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToConnectivity = (listener: () => void) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/** False while the device has no connection or the API's health check fails. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, getIsOnline);
}
