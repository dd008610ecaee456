import { secondsInDay } from 'date-fns/constants';
import { Router, type RequestHandler } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS, PUBLIC_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { requireFound } from '../../http/HttpError.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { parseInput } from '../../http/parseInput.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { receiveFile, requireFile } from '../../http/receiveFile.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { sendStoredFile } from '../../http/sendStoredFile.ts';
import { hasValidSignature } from '../../http/signedUrls.ts';
import { LIMITS } from '../../limits.ts';
import { requireOwnContent } from '../contents/service.ts';
import { runWithUserLock } from '../sync/service.ts';
import { findMediaVisibility } from './queries.ts';
import {
  chunkFieldsSchema,
  uploadProgressSchema,
  videoQuerySchema,
  videoSchema,
} from './schemas.ts';
import { deleteVideo, listVideos, requireVideo } from './service.ts';
import { saveChunk } from './uploadService.ts';
import { getVideoKeys } from './videoFiles.ts';

const KILOBYTE = 1024;
const MAX_FULL_SIZE_UPLOADS_PER_DAY = 20;
const UPLOAD_RATE_LIMIT: RateLimit = {
  name: 'videoUploadKilobytes',
  maxPoints: (MAX_FULL_SIZE_UPLOADS_PER_DAY * LIMITS.video.maxBytes) / KILOBYTE,
  durationSeconds: secondsInDay,
};
/** `private`, because a shared cache would keep serving a video after it is hidden. */
const MEDIA_CACHE_CONTROL = 'private, max-age=86400';

function createFileHandler(file: 'media' | 'thumbnail'): RequestHandler {
  return async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const video = await findMediaVisibility(request.app.locals.services.db, id);
    requireFound(video?.isPublic || hasValidSignature(request) ? video : null, `videoId=${id}`);
    sendStoredFile(response, getVideoKeys(id)[file], MEDIA_CACHE_CONTROL);
  };
}

export const videoRouter = Router();

videoRouter.post(
  '/videos',
  receiveFile({ maxBytes: LIMITS.video.maxChunkBytes }),
  defineOperation(
    {
      summary: 'Upload one chunk of a video. An empty chunk only reads the offset to resume from',
      access: MEMBER_ACCESS,
      request: { body: chunkFieldsSchema },
      hasFile: true,
      response: uploadProgressSchema,
      errors: { 400: ['video_too_long'], 413: ['video_too_large'] },
    },
    async ({ request, body, user, viewer }, { db: pool, storage, rateLimiter }) => {
      const chunk = requireFile(request).buffer;
      await rateLimiter.consumePoints(
        UPLOAD_RATE_LIMIT,
        user.id,
        Math.ceil(chunk.length / KILOBYTE),
      );
      return runWithUserLock(pool, user.id, (db) =>
        saveChunk({ db, storage }, { ...viewer, id: user.id }, body, chunk),
      );
    },
  ),
);

videoRouter.get(
  '/videos',
  defineOperation(
    {
      summary: "List videos, newest first. The caller's own `userId` includes unpublished ones",
      access: PUBLIC_ACCESS,
      request: { query: videoQuerySchema },
      response: createPageSchema(videoSchema),
    },
    ({ query, viewer }, services) => listVideos(services, viewer, query),
  ),
);

videoRouter.get(
  '/videos/:id',
  defineOperation(
    {
      summary: 'Get a video',
      access: PUBLIC_ACCESS,
      request: { params: idParamsSchema },
      response: videoSchema,
    },
    ({ params, viewer }, services) => requireVideo(services, viewer, params.id),
  ),
);

videoRouter.delete(
  '/videos/:id',
  defineOperation(
    {
      summary: 'Delete an own video and its files, or cancel its upload',
      access: MEMBER_ACCESS,
      request: { params: idParamsSchema },
      response: z.void(),
    },
    ({ params: { id }, user }, { db: pool, storage }) =>
      runWithUserLock(pool, user.id, async (db) => {
        await requireOwnContent(db, { id, type: 'video', userId: user.id });
        await deleteVideo({ db, storage }, id);
      }),
  ),
);

videoRouter.get('/videos/:id/video.mp4', createFileHandler('media'));
videoRouter.get('/videos/:id/thumbnail.webp', createFileHandler('thumbnail'));
