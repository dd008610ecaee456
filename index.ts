import { registerApp } from '@/features/shell/registerApp';
import { setApiBaseUrl } from '@/lib/api/baseUrl';
import { nativeAdapters } from '@/lib/device/nativeAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

setApiBaseUrl(apiUrl);
registerApp(nativeAdapters);
