import { registerApp } from '@/features/shell/registerApp';
import { setApiBaseUrl } from '@/lib/api/baseUrl';
import { nativeAdapters } from '@/lib/device/nativeAdapters';

import { DevPanelHost } from './panel/DevPanelHost';
import { getDevApiUrl } from './ports';

// @expo/metro-runtime sets `location` to Metro's address, in Expo Go and in a debug build alike.
setApiBaseUrl(getDevApiUrl(location.hostname));
registerApp(nativeAdapters, DevPanelHost);
