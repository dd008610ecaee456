import { nativeAddressBook } from './addressBook';
import type { DeviceAdapters } from './DeviceAdapters';
import { nativeEditorHost } from './editorHost';
import { NativeDatePicker } from './NativeDatePicker';
import { nativePush } from './push';
import { nativeSecureStorage } from './secureStorage';
import { nativeShareSheet } from './shareSheet';

export const nativeAdapters: DeviceAdapters = {
  addressBook: nativeAddressBook,
  DatePicker: NativeDatePicker,
  editorHost: nativeEditorHost,
  push: nativePush,
  secureStorage: nativeSecureStorage,
  shareSheet: nativeShareSheet,
};
