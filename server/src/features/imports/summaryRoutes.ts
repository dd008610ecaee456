import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { listAmbiguousEntries, listDiaryEntries } from './entryQueries.ts';
import { listNotices } from './noticeQueries.ts';
import {
  ambiguousEntrySchema,
  diaryEntrySchema,
  importDetailSchema,
  importNoticeSchema,
  positionPageQuerySchema,
} from './schemas.ts';
import {
  acceptDiaryEntries,
  chooseEntryTitle,
  publishImportedReviews,
  requireOwnImport,
} from './service.ts';

export const importSummaryRouter = Router();

importSummaryRouter.get(
  '/imports/:id/notices',
  defineOperation(
    {
      summary: 'List what an import skipped, shortened or left unchanged',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, query: positionPageQuerySchema },
      response: createPageSchema(importNoticeSchema),
    },
    async ({ user, params, query }, { db }) => {
      await requireOwnImport(db, user.id, params.id);
      return listNotices(db, params.id, query);
    },
  ),
);

importSummaryRouter.get(
  '/imports/:id/ambiguous-entries',
  defineOperation(
    {
      summary: 'List the films whose title the user has to choose',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, query: positionPageQuerySchema },
      response: createPageSchema(ambiguousEntrySchema),
    },
    async ({ user, viewer, params, query }, { db }) => {
      await requireOwnImport(db, user.id, params.id);
      return listAmbiguousEntries(db, params.id, viewer.locale, query);
    },
  ),
);

importSummaryRouter.post(
  '/imports/:id/ambiguous-entries/resolve',
  defineOperation(
    {
      summary: 'Import a film as the chosen title, or as a new one if titleId is null',
      access: MEMBER_ACCESS,
      request: {
        params: idParamsSchema,
        body: z.object({ position: z.int32(), titleId: idSchema.nullable() }),
      },
      response: importDetailSchema,
    },
    ({ user, viewer: { locale }, params: { id }, body }, { db }) =>
      chooseEntryTitle(db, { id, userId: user.id, locale }, body),
  ),
);

importSummaryRouter.get(
  '/imports/:id/diary-entries',
  defineOperation(
    {
      summary: "List the films that only the archive's diary has as watched",
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema, query: positionPageQuerySchema },
      response: createPageSchema(diaryEntrySchema),
    },
    async ({ user, viewer, params, query }, { db }) => {
      await requireOwnImport(db, user.id, params.id);
      return listDiaryEntries(db, params.id, viewer.locale, query);
    },
  ),
);

importSummaryRouter.post(
  '/imports/:id/diary-entries/accept',
  defineOperation(
    {
      summary: 'Add diary films to Watched: those at the given positions, or all',
      access: MEMBER_ACCESS,
      request: {
        params: idParamsSchema,
        body: z.object({ positions: z.array(z.int32()).optional() }),
      },
      response: importDetailSchema,
      errors: { 409: ['import_status_conflict'] },
    },
    ({ user, viewer: { locale }, params: { id }, body }, { db }) =>
      acceptDiaryEntries(db, { id, userId: user.id, locale }, body.positions),
  ),
);

importSummaryRouter.post(
  '/imports/:id/reviews/publish',
  defineOperation(
    {
      summary: 'Publish the imported drafts that meet the rules for a review',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: importDetailSchema,
      errors: { 409: ['import_status_conflict'] },
    },
    ({ user, viewer: { locale }, params: { id } }, { db }) =>
      publishImportedReviews(db, { id, userId: user.id, locale }),
  ),
);
