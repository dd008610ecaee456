import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { setApiBaseUrl } from '@/lib/api/baseUrl';
import { queryClient } from '@/lib/api/queryClient';
import { useLocaleStore } from '@/lib/i18n/localeStore';

import { resetFakeApi } from './fakeApi';

beforeEach(async () => {
  jest.useRealTimers();
  setApiBaseUrl('http://api.platea.test');
  resetFakeApi();
  queryClient.clear();
  onlineManager.setOnline(true);
  useLocaleStore.setState(useLocaleStore.getInitialState());
  await AsyncStorage.clear();
});
