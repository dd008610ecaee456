import { nativeAddressBook } from './addressBook';
import type { DeviceAdapters } from './DeviceAdapters';
import { nativeEditorHost } from './editorHost';
import { nativeFileAccess } from './fileAccess';
import { nativeGeolocation } from './geolocation';
import { NativeDatePicker } from './NativeDatePicker';
import { isNativeMapAvailable, NativeMarkerMap } from './NativeMarkerMap';
import { nativePush } from './push';
import { nativeSecureStorage } from './secureStorage';
import { nativeShareSheet } from './shareSheet';
import { nativeVideoPicker } from './videoPicker';
import { nativeViewCapture } from './viewCapture';

export const nativeAdapters: DeviceAdapters = {
  addressBook: nativeAddressBook,
  DatePicker: NativeDatePicker,
  editorHost: nativeEditorHost,
  fileAccess: nativeFileAccess,
  geolocation: nativeGeolocation,
  MarkerMap: isNativeMapAvailable() ? NativeMarkerMap : null,
  push: nativePush,
  viewCapture: nativeViewCapture,
  secureStorage: nativeSecureStorage,
  shareSheet: nativeShareSheet,
  videoPicker: nativeVideoPicker,
};
