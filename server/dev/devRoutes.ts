import { Router } from 'express';

import { emailSchema } from '../src/features/auth/schemas.ts';
import { requireFound } from '../src/http/HttpError.ts';
import { parseInput } from '../src/http/parseInput.ts';
import type { Mailbox } from './mailbox.ts';
import { TEST_LOGINS } from './testLogins.ts';

export function createDevRouter(mailbox: Mailbox): Router {
  const router = Router();

  router.get('/dev/mailbox', (request, response) => {
    const email = parseInput(emailSchema.optional(), request.query.email);
    response.json(requireFound(mailbox.findLatestCode(email), 'A sign-in code'));
  });

  router.get('/dev/logins', (_request, response) => {
    response.json({ items: Object.values(TEST_LOGINS) });
  });

  return router;
}
