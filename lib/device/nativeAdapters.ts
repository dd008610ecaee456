import type { DeviceAdapters } from './DeviceAdapters';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeSecureStorage } from './secureStorage';
import { nativeShareSheet } from './shareSheet';

export const nativeAdapters: DeviceAdapters = {
  DatePicker: NativeDatePicker,
  secureStorage: nativeSecureStorage,
  shareSheet: nativeShareSheet,
};
