import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ToastHost';
import { SyncProvider } from '@/features/sync/SyncProvider';
import { COLORS } from '@/lib/theme/tokens';

import { AppEffects } from './AppEffects';
import { RootStack } from './RootStack';
import { useStartupResources } from './useStartupResources';

const ROOT_STYLE = { flex: 1, backgroundColor: COLORS.background };

// `AppEffects` hides the splash screen once the first screen can render.
void preventAutoHideAsync();

export function RootLayout() {
  const { isLoaded } = useStartupResources();
  if (!isLoaded) {
    return null;
  }

  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <KeyboardProvider>
        <SyncProvider>
          <StatusBar style="light" />
          <RootStack />
          <AppEffects />
          <ToastHost />
        </SyncProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
