import { createContext, useContext } from 'react';

import type { DeviceAdapters } from './DeviceAdapters';

export const DeviceAdaptersContext = createContext<DeviceAdapters | null>(null);

export function useDeviceAdapters(): DeviceAdapters {
  const adapters = useContext(DeviceAdaptersContext);
  if (!adapters) {
    throw new Error('useDeviceAdapters requires a DeviceAdaptersContext provider');
  }
  return adapters;
}
