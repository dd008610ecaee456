import { z } from 'zod';

import { idSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { commentSchema } from '../comments/schemas.ts';
import { notificationSchema } from '../notifications/schemas.ts';

/** What processes send each other through PostgreSQL. It holds ids only; each viewer's copy is read on delivery. */
export const realtimeEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('commentCreated'), commentId: idSchema, parentId: idSchema }),
  z.object({
    type: z.literal('notificationUpdated'),
    notificationId: idSchema,
    recipientId: idSchema,
  }),
  z.object({ type: z.literal('sessionDeleted'), sessionId: idSchema }),
]);
export type RealtimeEvent = z.infer<typeof realtimeEventSchema>;

export const serverEventsSchema = z
  .object({ 'comment:new': commentSchema, 'notification:new': notificationSchema })
  .meta({
    id: 'ServerSocketEvents',
    description: 'The payload of each Socket.IO event that the server emits.',
  });
export type ServerEvents = z.infer<typeof serverEventsSchema>;

export const subscriptionSchema = z.object({
  contentIds: z.array(idSchema).max(LIMITS.commentSubscriptions.maxCount),
});

export const clientEventsSchema = z.object({ 'comment:subscribe': subscriptionSchema }).meta({
  id: 'ClientSocketEvents',
  description: 'The payload of each Socket.IO event that the server accepts.',
});
