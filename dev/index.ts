import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Only one set of adapters may be evaluated: native modules throw when a browser imports them.
if (Platform.OS === 'web') {
  require('./browserEntry');
} else {
  require('./phoneEntry');
}
