import '@/global.css';

import { ExpoRoot } from 'expo-router';

import type { DeviceAdapters } from '@/lib/device/DeviceAdapters';
import { DeviceAdaptersContext } from '@/lib/device/DeviceAdaptersContext';

// Fast Refresh requires the route context to be in another module than `registerRootComponent`.
const routeContext = require.context('../../app');

export function AppRoot({ adapters }: { adapters: DeviceAdapters }) {
  return (
    <DeviceAdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </DeviceAdaptersContext>
  );
}
