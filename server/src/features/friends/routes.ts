import { Router } from 'express';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { createLastPage, createPageSchema } from '../../http/pagination.ts';
import { profileSummarySchema } from '../profiles/schemas.ts';
import { getDiscoverySettings } from './queries.ts';
import { contactHashesSchema, discoveryChangesSchema, discoverySettingsSchema } from './schemas.ts';
import { matchContacts, updateDiscoverySettings } from './service.ts';

export const friendRouter = Router();

friendRouter.post(
  '/friends/match',
  defineOperation(
    {
      summary: 'List the discoverable users who match any of the contact hashes',
      access: MEMBER_ACCESS,
      request: { body: contactHashesSchema },
      response: createPageSchema(profileSummarySchema),
    },
    async ({ user, body }, services) =>
      createLastPage(await matchContacts(services, user.id, body.hashes)),
  ),
);

friendRouter.get(
  '/me/discovery',
  defineOperation(
    {
      summary: 'Get whether contacts can find the signed-in user',
      access: MEMBER_ACCESS,
      request: {},
      response: discoverySettingsSchema,
    },
    ({ user }, { db }) => getDiscoverySettings(db, user.id),
  ),
);

friendRouter.put(
  '/me/discovery',
  defineOperation(
    {
      summary: 'Set whether contacts can find the signed-in user, and by which number',
      access: MEMBER_ACCESS,
      request: { body: discoveryChangesSchema },
      response: discoverySettingsSchema,
    },
    ({ user, body }, services) => updateDiscoverySettings(services, user.id, body),
  ),
);
