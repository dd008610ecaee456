import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS, PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { credentialsSchema, emailSchema, sessionSchema } from './schemas.ts';
import { deleteSession } from './sessionQueries.ts';
import { sendSignInCode, verifySignInCode } from './signInService.ts';

export const authRouter = Router();

authRouter.post(
  '/auth/code',
  defineOperation(
    {
      summary: 'Email a sign-in code',
      access: PUBLIC_ACCESS,
      request: { body: z.object({ email: emailSchema }) },
      response: z.void(),
      errors: { 502: ['mail_not_sent'] },
    },
    ({ body, viewer, request }, services) =>
      sendSignInCode(services, {
        email: body.email,
        ipAddress: request.ip ?? '',
        locale: viewer.locale,
      }),
  ),
);

authRouter.post(
  '/auth/verify',
  defineOperation(
    {
      summary: 'Exchange a sign-in code for a bearer token, creating the account if it is new',
      access: PUBLIC_ACCESS,
      request: { body: credentialsSchema },
      response: sessionSchema,
      errors: { 400: ['invalid_code', 'code_expired'], 403: ['account_suspended'] },
    },
    ({ body, viewer }, services) => verifySignInCode(services, body, viewer.locale),
  ),
);

authRouter.post(
  '/auth/logout',
  defineOperation(
    { summary: 'Revoke the bearer token', access: MEMBER_ACCESS, request: {}, response: z.void() },
    ({ user }, { db }) => deleteSession(db, user.sessionId),
  ),
);
