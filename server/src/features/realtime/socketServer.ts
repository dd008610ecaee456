import type { Server as HttpServer } from 'node:http';

import { Server } from 'socket.io';

import type { Services } from '../../services.ts';
import { authenticateToken } from '../auth/sessionService.ts';
import { deliverEvent, getRoomName, type SocketServer } from './deliverEvent.ts';
import { startEventListener } from './eventListener.ts';
import { realtimeEventSchema, subscriptionSchema } from './schemas.ts';

const MAX_CLIENT_MESSAGE_BYTES = 8192;

function isCallback(value: unknown): value is (isAccepted: boolean) => void {
  return typeof value === 'function';
}

function requireBearerToken(io: SocketServer, { db, logger }: Services): void {
  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticateToken(db, typeof token === 'string' ? token : '').then(
      (user) => {
        if (user) socket.data.user = user;
        next(user ? undefined : new Error('unauthenticated'));
      },
      (error: unknown) => {
        logger.error({ error }, 'socket authentication failed');
        // A client that is refused stops reconnecting; one whose transport closes tries again.
        socket.conn.close();
      },
    );
  });
}

function assignRooms(io: SocketServer): void {
  io.on('connection', (socket) => {
    const { id: userId, sessionId } = socket.data.user;
    void socket.join([getRoomName('user', userId), getRoomName('session', sessionId)]);

    let contentRooms: string[] = [];
    socket.on('comment:subscribe', (payload, acknowledge) => {
      const subscription = subscriptionSchema.safeParse(payload);
      if (subscription.success) {
        for (const room of contentRooms) void socket.leave(room);
        contentRooms = subscription.data.contentIds.map((id) => getRoomName('content', id));
        void socket.join(contentRooms);
      }
      if (isCallback(acknowledge)) acknowledge(subscription.success);
    });
  });
}

/** Serves Socket.IO on `httpServer`. Returns the function that closes both. */
export async function attachSocketServer(
  httpServer: HttpServer,
  services: Services,
): Promise<() => Promise<void>> {
  const io: SocketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
  requireBearerToken(io, services);
  assignRooms(io);

  async function deliverPayload(payload: string): Promise<void> {
    try {
      await deliverEvent(io, services.db, realtimeEventSchema.parse(JSON.parse(payload)));
    } catch (error) {
      services.logger.error({ error }, 'realtime delivery failed');
    }
  }

  const stopListener = await startEventListener(services, {
    onPayload: (payload) => void deliverPayload(payload),
    // A client whose transport closes connects again, is authenticated again and refetches.
    onReconnect: () => {
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
    },
  });

  return async () => {
    await stopListener();
    await io.close();
  };
}
