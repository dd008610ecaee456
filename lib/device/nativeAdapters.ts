import type { DeviceAdapters } from './DeviceAdapters';
import { nativeEditorHost } from './editorHost';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeSecureStorage } from './secureStorage';
import { nativeShareSheet } from './shareSheet';

export const nativeAdapters: DeviceAdapters = {
  DatePicker: NativeDatePicker,
  editorHost: nativeEditorHost,
  secureStorage: nativeSecureStorage,
  shareSheet: nativeShareSheet,
};
