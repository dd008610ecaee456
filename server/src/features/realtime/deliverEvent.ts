import type { Server } from 'socket.io';

import type { Queryable } from '../../db/query.ts';
import type { SessionUser } from '../../http/access.ts';
import { findComment } from '../comments/queries.ts';
import { commentSchema } from '../comments/schemas.ts';
import { notificationSchema } from '../notifications/schemas.ts';
import { findNotification } from '../notifications/service.ts';
import { getCurrentUser } from '../users/queries.ts';
import type { RealtimeEvent, ServerEvents } from './schemas.ts';

export type SocketServer = Server<
  { 'comment:subscribe': (payload: unknown, acknowledge: unknown) => void },
  { [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void },
  Record<string, never>,
  { user: SessionUser }
>;

export function getRoomName(scope: 'user' | 'session' | 'content', id: string): string {
  return `${scope}:${id}`;
}

/** Reads the comment as each subscriber, since visibility can change after subscribing. */
async function deliverComment(
  io: SocketServer,
  db: Queryable,
  parentId: string,
  commentId: string,
): Promise<void> {
  for (const socket of await io.in(getRoomName('content', parentId)).fetchSockets()) {
    const comment = await findComment(db, socket.data.user.id, commentId);
    if (comment) socket.emit('comment:new', commentSchema.parse(comment));
  }
}

async function deliverNotification(
  io: SocketServer,
  db: Queryable,
  recipientId: string,
  notificationId: string,
): Promise<void> {
  const room = io.in(getRoomName('user', recipientId));
  if ((await room.fetchSockets()).length === 0) return;

  const recipient = await getCurrentUser(db, recipientId);
  const notification = await findNotification(db, recipient, notificationId);
  if (notification) room.emit('notification:new', notificationSchema.parse(notification));
}

/** Applies `event` to the sockets of this process. */
export async function deliverEvent(
  io: SocketServer,
  db: Queryable,
  event: RealtimeEvent,
): Promise<void> {
  switch (event.type) {
    case 'commentCreated':
      return deliverComment(io, db, event.parentId, event.commentId);
    case 'notificationUpdated':
      return deliverNotification(io, db, event.recipientId, event.notificationId);
    case 'sessionDeleted':
      io.in(getRoomName('session', event.sessionId)).disconnectSockets(true);
  }
}
