import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import { serverUrl } from './testServer.ts';

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Resolves to a socket that is connected with `user.token` until the test ends. */
export function connectSocket(user, url = serverUrl) {
  const socket = io(url, {
    auth: { token: user.token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 10,
  });
  onTestFinished(() => socket.disconnect());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
