import type { DeviceAdapters } from '@/lib/device/DeviceAdapters';

import { browserAddressBook } from './addressBook';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserEditorHost } from './editorHost';
import { browserPush } from './push';
import { browserSecureStorage } from './secureStorage';
import { browserShareSheet } from './shareSheet';

export const browserAdapters: DeviceAdapters = {
  addressBook: browserAddressBook,
  DatePicker: BrowserDatePicker,
  editorHost: browserEditorHost,
  push: browserPush,
  secureStorage: browserSecureStorage,
  shareSheet: browserShareSheet,
};
