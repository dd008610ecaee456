import { secondsInHour } from 'date-fns/constants';
import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { createLastPage, createPageSchema } from '../../http/pagination.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { receiveFile, requireFile } from '../../http/receiveFile.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { listRecentImports } from './queries.ts';
import { importDetailSchema, importOptionsSchema, importSchema } from './schemas.ts';
import {
  confirmImport,
  createImport,
  deleteImport,
  getImportDetail,
  updateImportOptions,
} from './service.ts';

const PARSE_RATE_LIMIT: RateLimit = {
  name: 'imports',
  maxPoints: 30,
  durationSeconds: secondsInHour,
};

export const importRouter = Router();

importRouter.post(
  '/imports',
  receiveFile(LIMITS.importFile),
  defineOperation(
    {
      summary: 'Upload a Letterboxd, IMDb or Platea export and start reading it',
      access: MEMBER_ACCESS,
      request: {},
      hasFile: true,
      response: importSchema,
    },
    async ({ request, user }, services) => {
      await services.rateLimiter.consumePoints(PARSE_RATE_LIMIT, user.id);
      const { originalname, buffer } = requireFile(request);
      // Clients send the file name in UTF-8, and multer reads it as Latin-1.
      const path = Buffer.from(originalname, 'latin1').toString();
      return createImport(services, user.id, { path, bytes: buffer });
    },
  ),
);

importRouter.get(
  '/imports',
  defineOperation(
    {
      summary: "List the user's latest imports",
      access: MEMBER_ACCESS,
      request: {},
      response: createPageSchema(importSchema),
    },
    async ({ user }, { db }) => createLastPage(await listRecentImports(db, user.id)),
  ),
);

importRouter.get(
  '/imports/:id',
  defineOperation(
    {
      summary: "Get an import's status, preview, progress and summary",
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: importDetailSchema,
    },
    ({ user, viewer: { locale }, params: { id } }, { db }) =>
      getImportDetail(db, { id, userId: user.id, locale }),
  ),
);

importRouter.patch(
  '/imports/:id',
  defineOperation(
    {
      summary: 'State what the file leaves open and read it again',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, body: importOptionsSchema },
      response: importDetailSchema,
      errors: { 409: ['import_status_conflict'] },
    },
    async ({ user, viewer: { locale }, params: { id }, body }, { db, rateLimiter }) => {
      await rateLimiter.consumePoints(PARSE_RATE_LIMIT, user.id);
      return updateImportOptions(db, { id, userId: user.id, locale }, body);
    },
  ),
);

importRouter.post(
  '/imports/:id/confirm',
  defineOperation(
    {
      summary: 'Start importing a previewed file',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: importDetailSchema,
      errors: { 409: ['import_status_conflict'] },
    },
    ({ user, viewer: { locale }, params: { id } }, { db }) =>
      confirmImport(db, { id, userId: user.id, locale }),
  ),
);

importRouter.delete(
  '/imports/:id',
  defineOperation(
    {
      summary: 'Discard an import, keeping what it has already written',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: z.void(),
    },
    ({ user, params }, services) => deleteImport(services, user.id, params.id),
  ),
);
