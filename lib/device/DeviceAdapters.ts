import type { ComponentType } from 'react';

import type { AddressBook } from './addressBook';
import type { EditorHost } from './editorHost';
import type { FileAccess } from './fileAccess';
import type { Geolocation } from './geolocation';
import type { DatePickerProps } from './NativeDatePicker';
import type { MarkerMapProps } from './NativeMarkerMap';
import type { Push } from './push';
import type { SecureStorage } from './secureStorage';
import type { ShareSheet } from './shareSheet';
import type { VideoPicker } from './videoPicker';
import type { ViewCapture } from './viewCapture';

/** Platform services that only a phone provides. The entry point supplies the implementations. */
export interface DeviceAdapters {
  addressBook: AddressBook;
  DatePicker: ComponentType<DatePickerProps>;
  editorHost: EditorHost;
  fileAccess: FileAccess;
  geolocation: Geolocation;
  /** Null when this build cannot show a map. */
  MarkerMap: ComponentType<MarkerMapProps> | null;
  push: Push;
  viewCapture: ViewCapture;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  videoPicker: VideoPicker;
}
