import type { Push } from '@/lib/device/push';

export function createFakePush(overrides: Partial<Push> = {}): Push {
  return {
    getPermission: async () => 'undetermined',
    requestPermission: async () => 'granted',
    openSettings: jest.fn(async () => {}),
    watchToken(onToken) {
      onToken({ platform: 'ios', token: 'device-token' });
      return () => {};
    },
    watchTaps: () => () => {},
    setBadgeCount: async () => {},
    unregisterDevice: jest.fn(async () => {}),
    ...overrides,
  };
}
