import pg from 'pg';

import type { Services } from '../../services.ts';

const RECONNECT_DELAY_MS = 1000;

interface ListenerCallbacks {
  onPayload: (payload: string) => void;
  /** The events published while the connection was down are lost. */
  onReconnect: () => void;
}

/** Receives `publish_realtime_event` on a dedicated connection. Returns the function that stops it. */
export async function startEventListener(
  { db, logger }: Services,
  { onPayload, onReconnect }: ListenerCallbacks,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function logError(error: unknown): void {
    logger.warn({ error }, 'realtime listener has no database connection');
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(() => {
      connectClient().then(onReconnect, logError);
    }, RECONNECT_DELAY_MS);
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client({ ...db.options, keepAlive: true });
    client.on('notification', ({ payload = '' }) => {
      onPayload(payload);
    });
    client.on('error', logError);
    // A failed connection attempt emits `end` too.
    client.once('end', scheduleReconnect);
    await client.connect();
    await client.query('LISTEN realtime_events');
  }

  await connectClient();
  return async () => {
    clearTimeout(reconnectTimer);
    await client.off('end', scheduleReconnect).end();
  };
}
