import { z } from 'zod';

import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { contentTypeSchema } from '../contents/schemas.ts';
import { titleSummarySchema } from '../titles/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

const MAX_PUSH_TOKEN_LENGTH = 1024;

const notificationTypeSchema = z
  .enum(['like', 'comment', 'reply', 'follow', 'communityPost'])
  .meta({ id: 'NotificationType' });
export type NotificationType = z.infer<typeof notificationTypeSchema>;

export const notificationSchema = z
  .object({
    id: idSchema,
    type: notificationTypeSchema,
    actor: userSummarySchema,
    previousActor: userSummarySchema.nullable(),
    actorCount: z.int(),
    contentType: contentTypeSchema
      .nullable()
      .meta({ description: 'What was liked or commented on.' }),
    subjectName: z
      .string()
      .nullable()
      .meta({ description: 'The name of the community, article, list or linked title.' }),
    excerpt: z.string().nullable().meta({ description: 'The start of the comment.' }),
    title: titleSummarySchema.nullable(),
    path: z.string().meta({ description: 'The app route that the notification opens.' }),
    isRead: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Notification', description: 'A group of events, described by the latest.' });
export type Notification = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });

export const preferencesSchema = z
  .object({
    like: z.boolean(),
    comment: z.boolean(),
    reply: z.boolean(),
    follow: z.boolean(),
    communityPost: z.boolean(),
  })
  .meta({ id: 'NotificationPreferences' });
export type Preferences = Record<NotificationType, boolean>;

export const pushTokenSchema = z
  .object({
    platform: z.enum(['ios', 'android']),
    // An APNs token becomes part of a URL path.
    token: z
      .string()
      .max(MAX_PUSH_TOKEN_LENGTH)
      .regex(/^[\w:-]+$/),
  })
  .meta({ id: 'PushToken' });
export type PushToken = z.infer<typeof pushTokenSchema>;

/** One action, and the users to notify of it. */
export const notificationEventSchema = z.object({
  type: notificationTypeSchema,
  actorId: idSchema,
  contentId: idSchema.nullable(),
  /** Unread events of one type are grouped by this id. */
  groupKey: idSchema,
  recipientIds: z.array(idSchema),
});
export type NotificationEvent = z.infer<typeof notificationEventSchema>;

export const pushDeliverySchema = z.object({ notificationId: idSchema, sessionId: idSchema });
export type PushDelivery = z.infer<typeof pushDeliverySchema>;
