import { View } from 'react-native';
import { RichEditor } from 'react-native-pell-rich-editor';

import type { AddressBook, ContactAddresses } from '@/lib/device/addressBook';
import type { DeviceAdapters } from '@/lib/device/DeviceAdapters';
import type { Geolocation } from '@/lib/device/geolocation';
import type { DatePickerProps } from '@/lib/device/NativeDatePicker';
import type { SecureStorage } from '@/lib/device/secureStorage';

import { createFakePush } from './fakePush';

jest.mock('react-native-webview', () => ({
  WebView: jest.requireActual('./FakeWebView').FakeWebView,
}));

/** Null denies the permission. */
export function createFakeAddressBook(addresses: Partial<ContactAddresses> | null): AddressBook {
  return {
    requestPermission: jest.fn(async () => addresses !== null),
    readAddresses: async () => ({ emails: [], phoneNumbers: [], ...addresses }),
    openSettings: jest.fn(async () => {}),
  };
}

/** Denies the permission unless `readPosition` is given. */
export function createFakeGeolocation(readPosition?: Geolocation['readPosition']): Geolocation {
  return {
    hasPermission: async () => readPosition !== undefined,
    requestPermission: jest.fn(async () => readPosition !== undefined),
    readPosition:
      readPosition ?? (() => Promise.reject(new Error('Location permission is denied'))),
    openSettings: jest.fn(async () => {}),
  };
}

function createFakeSecureStorage(): SecureStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
  };
}

/** Select a date with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

export function createFakeAdapters(): DeviceAdapters {
  return {
    addressBook: createFakeAddressBook(null),
    DatePicker: FakeDatePicker,
    editorHost: { RichEditor, loadFontUrl: async () => 'data:font/ttf;base64,' },
    fileAccess: {
      getSizeBytes: async () => 0,
      readBytes: async (_uri, { length }) => new Uint8Array(length),
      downloadToCache: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
      deleteDownloads: jest.fn(async () => {}),
    },
    geolocation: createFakeGeolocation(),
    MarkerMap: null,
    push: createFakePush(),
    viewCapture: { capturePng: jest.fn() },
    secureStorage: createFakeSecureStorage(),
    shareSheet: { shareLink: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    videoPicker: {
      pickVideo: async () => null,
      recordVideo: async () => null,
      requestCameraPermission: async () => false,
      openSettings: jest.fn(async () => {}),
    },
  };
}
