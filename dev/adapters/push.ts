import type { Push, PushPermission } from '@/lib/device/push';

const TOKEN_STORAGE_KEY = 'dev:pushToken';
const TOKEN_WORD_COUNT = 4;

let isDenied = false;

async function getPermission(): Promise<PushPermission> {
  if (localStorage.getItem(TOKEN_STORAGE_KEY)) return 'granted';
  return isDenied ? 'denied' : 'undetermined';
}

/** Asks in a dialog and registers a random token, whose messages the dev server prints. */
export const browserPush: Push = {
  getPermission,
  requestPermission() {
    isDenied = !window.confirm('Allow Platea to send you notifications?');
    if (!isDenied) {
      localStorage.setItem(
        TOKEN_STORAGE_KEY,
        crypto.getRandomValues(new Uint32Array(TOKEN_WORD_COUNT)).join(''),
      );
    }
    return getPermission();
  },
  openSettings: async () =>
    window.alert('A phone opens its settings here. Reload to be asked again.'),
  watchToken(onToken) {
    const token = localStorage.getItem(TOKEN_STORAGE_KEY);
    if (token) onToken({ platform: 'ios', token });
    return () => {};
  },
  watchTaps: () => () => {},
  setBadgeCount: async () => {},
  unregisterDevice: async () => {},
};
