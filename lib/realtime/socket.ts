import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';

import { getApiBaseUrl } from '@/lib/api/baseUrl';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';

type Listeners<Payloads> = { [Name in keyof Payloads]: (payload: Payloads[Name]) => void };
type AppSocket = Socket<
  Listeners<Schemas['ServerSocketEvents']>,
  Listeners<Schemas['ClientSocketEvents']>
>;

const useSocketStore = create<{ socket: AppSocket | null }>(() => ({ socket: null }));
/** One entry per mounted screen, oldest first. */
const subscribedContentIds: string[] = [];

function sendSubscriptions(): void {
  const { socket } = useSocketStore.getState();
  const contentIds = subscribedContentIds.slice(-LIMITS.commentSubscriptions.maxCount);
  if (socket?.connected) socket.emit('comment:subscribe', { contentIds });
}

/** Stays connected while the app is online and in the foreground. Returns the function that stops it. */
export function startSocket(token: string): () => void {
  // Unlike long polling, WebSocket needs no sticky sessions between API processes.
  const socket: AppSocket = io(getApiBaseUrl(), {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
  });

  function updateConnection() {
    if (!onlineManager.isOnline() || !focusManager.isFocused()) socket.disconnect();
    else if (!socket.active) socket.connect();
  }

  socket.on('connect', sendSubscriptions);
  useSocketStore.setState({ socket });
  const unsubscribeFromOnline = onlineManager.subscribe(updateConnection);
  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
  updateConnection();

  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    socket.disconnect();
    useSocketStore.setState({ socket: null });
  };
}

/** Returns null for a visitor. */
export function useSocket(): AppSocket | null {
  return useSocketStore((state) => state.socket);
}

/** Asks for `comment:new` on the content, across reconnections. Returns the function that stops it. */
export function subscribeToComments(contentId: string): () => void {
  subscribedContentIds.push(contentId);
  sendSubscriptions();

  return () => {
    subscribedContentIds.splice(subscribedContentIds.lastIndexOf(contentId), 1);
    sendSubscriptions();
  };
}
