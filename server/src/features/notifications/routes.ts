import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import {
  createPageQuerySchema,
  createPageSchema,
  timeCursorSchema,
} from '../../http/pagination.ts';
import { timestampSchema } from '../../http/schemas.ts';
import { runWithUserLock } from '../sync/service.ts';
import { countUnreadNotifications, markNotificationsRead } from './queries.ts';
import {
  notificationSchema,
  preferencesSchema,
  pushTokenSchema,
  unreadCountSchema,
} from './schemas.ts';
import { listNotifications } from './service.ts';
import { getPreferences, savePushToken, updatePreferences } from './settingsQueries.ts';

export const notificationRouter = Router();

notificationRouter.get(
  '/notifications',
  defineOperation(
    {
      summary: 'List notifications, most recently updated first',
      access: MEMBER_ACCESS,
      request: { query: createPageQuerySchema(timeCursorSchema) },
      response: createPageSchema(notificationSchema),
    },
    ({ query, viewer }, { db }) => listNotifications(db, viewer, query),
  ),
);

notificationRouter.get(
  '/notifications/unread-count',
  defineOperation(
    {
      summary: 'Count unread notifications, up to 100',
      access: MEMBER_ACCESS,
      request: {},
      response: unreadCountSchema,
    },
    ({ user }, { db }) => countUnreadNotifications(db, user.id),
  ),
);

notificationRouter.post(
  '/notifications/read',
  defineOperation(
    {
      summary: 'Mark as read the notifications whose updatedAt is not after `until`',
      access: MEMBER_ACCESS,
      request: { body: z.object({ until: timestampSchema }) },
      response: z.void(),
    },
    ({ body, user }, { db }) =>
      runWithUserLock(db, user.id, (transaction) =>
        markNotificationsRead(transaction, user.id, body.until),
      ),
  ),
);

notificationRouter.get(
  '/me/notification-preferences',
  defineOperation(
    {
      summary: 'Get which notification types are enabled',
      access: MEMBER_ACCESS,
      request: {},
      response: preferencesSchema,
    },
    ({ user }, { db }) => getPreferences(db, user.id),
  ),
);

notificationRouter.patch(
  '/me/notification-preferences',
  defineOperation(
    {
      summary: 'Enable or disable notification types',
      access: MEMBER_ACCESS,
      request: { body: preferencesSchema.partial() },
      response: preferencesSchema,
    },
    async ({ body, user }, { db }) => {
      await updatePreferences(db, user.id, body);
      return getPreferences(db, user.id);
    },
  ),
);

notificationRouter.put(
  '/me/push-token',
  defineOperation(
    {
      summary: "Set this session's APNs or FCM device token",
      access: MEMBER_ACCESS,
      request: { body: pushTokenSchema },
      response: z.void(),
    },
    ({ body, user }, { db }) =>
      runWithUserLock(db, user.id, (transaction) =>
        savePushToken(transaction, user.sessionId, body),
      ),
  ),
);
