import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { runWithUserLock } from '../sync/service.ts';
import { getCurrentUser, isHandleAvailable } from './queries.ts';
import { currentUserSchema, handleSchema, userChangesSchema } from './schemas.ts';
import { updateCurrentUser } from './service.ts';

export const userRouter = Router();

userRouter.get(
  '/me',
  defineOperation(
    {
      summary: 'Get the signed-in user',
      access: MEMBER_ACCESS,
      request: {},
      response: currentUserSchema,
    },
    ({ user }, { db }) => getCurrentUser(db, user.id),
  ),
);

userRouter.patch(
  '/me',
  defineOperation(
    {
      summary: 'Change fields of the signed-in user',
      access: MEMBER_ACCESS,
      request: { body: userChangesSchema },
      response: currentUserSchema,
      errors: { 400: ['avatar_not_found'], 409: ['handle_taken'] },
    },
    ({ user, body }, { db }) =>
      runWithUserLock(db, user.id, (transaction) => updateCurrentUser(transaction, user.id, body)),
  ),
);

userRouter.get(
  '/handles/:handle',
  defineOperation(
    {
      summary: 'Check whether the signed-in user can take a handle',
      access: MEMBER_ACCESS,
      request: { params: z.object({ handle: handleSchema }) },
      response: z.object({ isAvailable: z.boolean() }),
    },
    async ({ user, params }, { db }) => ({
      isAvailable: await isHandleAvailable(db, params.handle, user.id),
    }),
  ),
);
