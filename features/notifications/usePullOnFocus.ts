import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useSocket } from '@/lib/realtime/socket';

import { refetchNotifications } from './queries';

/** Refetches notifications when the screen gains focus while the socket is disconnected. */
export function usePullOnFocus(): void {
  const socket = useSocket();

  useFocusEffect(
    useCallback(() => {
      if (socket && !socket.connected) refetchNotifications();
    }, [socket]),
  );
}
