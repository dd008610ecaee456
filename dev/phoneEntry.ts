import Constants from 'expo-constants';

import { registerApp } from '@/features/shell/registerApp';
import { setApiBaseUrl } from '@/lib/api/baseUrl';
import { nativeAdapters } from '@/lib/device/nativeAdapters';

import { DevPanelHost } from './panel/DevPanelHost';
import { getDevApiUrl } from './ports';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

setApiBaseUrl(getDevApiUrl(metroUrl.hostname));
registerApp(nativeAdapters, DevPanelHost);
