import { registerApp } from '@/features/shell/registerApp';
import { setApiBaseUrl } from '@/lib/api/baseUrl';

import { browserAdapters } from './adapters/browserAdapters';
import { mountPhoneFrame, shouldMountPhoneFrame } from './browser/phoneFrame';
import { API_URL_STORAGE_KEY } from './browser/storageKeys';
import { DevPanelHost } from './panel/DevPanelHost';
import { getDevApiUrl } from './ports';

if (shouldMountPhoneFrame()) {
  mountPhoneFrame();
} else {
  setApiBaseUrl(localStorage.getItem(API_URL_STORAGE_KEY) ?? getDevApiUrl(location.hostname));
  registerApp(browserAdapters, DevPanelHost);
}
