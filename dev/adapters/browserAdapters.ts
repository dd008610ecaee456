import type { DeviceAdapters } from '@/lib/device/DeviceAdapters';

import { browserAddressBook } from './addressBook';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserMarkerMap } from './BrowserMarkerMap';
import { browserEditorHost } from './editorHost';
import { browserFileAccess } from './fileAccess';
import { browserGeolocation } from './geolocation';
import { browserPush } from './push';
import { browserSecureStorage } from './secureStorage';
import { browserShareSheet } from './shareSheet';
import { browserVideoPicker } from './videoPicker';
import { browserViewCapture } from './viewCapture';

export const browserAdapters: DeviceAdapters = {
  addressBook: browserAddressBook,
  DatePicker: BrowserDatePicker,
  editorHost: browserEditorHost,
  fileAccess: browserFileAccess,
  geolocation: browserGeolocation,
  MarkerMap: BrowserMarkerMap,
  push: browserPush,
  viewCapture: browserViewCapture,
  secureStorage: browserSecureStorage,
  shareSheet: browserShareSheet,
  videoPicker: browserVideoPicker,
};
