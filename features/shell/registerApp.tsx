import { registerRootComponent } from 'expo';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import type { DeviceAdapters } from '@/lib/device/DeviceAdapters';

import { AppRoot } from './AppRoot';

/** Registers the app with the given `adapters`, optionally inside a `Wrapper` component. */
export function registerApp(
  adapters: DeviceAdapters,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  registerRootComponent(() => (
    <Wrapper>
      <AppRoot adapters={adapters} />
    </Wrapper>
  ));
}
