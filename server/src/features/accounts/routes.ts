import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS, PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { deleteAccount } from './service.ts';

export const accountRouter = Router();

accountRouter.delete(
  '/me',
  defineOperation(
    {
      summary: "Delete the signed-in user's account",
      access: MEMBER_ACCESS,
      request: {},
      response: z.void(),
    },
    ({ user }, { db }) => deleteAccount(db, user.id),
  ),
);

accountRouter.get(
  '/operator',
  defineOperation(
    {
      summary: "Get the contact address of this server's operator",
      access: PUBLIC_ACCESS,
      request: {},
      response: z.object({ contactEmail: z.string() }),
    },
    (_context, { contactEmail }) => ({ contactEmail }),
  ),
);
