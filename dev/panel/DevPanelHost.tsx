import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';

import { DevPanel } from './DevPanel';

/** Separate from the app's client, so that the panel's data stays out of the persisted cache. */
const devQueryClient = new QueryClient();

/** Adds the panel's handle. It lies within the screen's gutter, where the app has no controls. */
export function DevPanelHost({ children }: PropsWithChildren) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View className="flex-1 bg-background">
      {children}
      <Touchable
        testID="dev-panel-handle"
        aria-label="Developer panel"
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-1/3 h-16 w-4 items-center justify-center rounded-l-lg bg-violet"
      >
        <Icon name="key" size={11} color="background" />
      </Touchable>
      {isOpen && (
        <QueryClientProvider client={devQueryClient}>
          <DevPanel onClose={() => setIsOpen(false)} />
        </QueryClientProvider>
      )}
    </View>
  );
}
