import { EventEmitter } from 'node:events';

/** Replaces socket.io-client with a socket that never connects. */
export function io() {
  return Object.assign(new EventEmitter(), { connected: false, connect() {}, disconnect() {} });
}
