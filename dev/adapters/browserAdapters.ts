import type { DeviceAdapters } from '@/lib/device/DeviceAdapters';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserSecureStorage } from './secureStorage';
import { browserShareSheet } from './shareSheet';

export const browserAdapters: DeviceAdapters = {
  DatePicker: BrowserDatePicker,
  secureStorage: browserSecureStorage,
  shareSheet: browserShareSheet,
};
