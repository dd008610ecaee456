import { secondsInHour } from 'date-fns/constants';
import { Router } from 'express';
import { z } from 'zod';

import { MEMBER_ACCESS } from '../../http/access.ts';
import { defineOperation } from '../../http/defineOperation.ts';
import { requireFound } from '../../http/HttpError.ts';
import { parseInput } from '../../http/parseInput.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { receiveFile, requireFile } from '../../http/receiveFile.ts';
import { idSchema, mediaUrlSchema } from '../../http/schemas.ts';
import { imageWidthSchema, sendStoredFile } from '../../http/sendStoredFile.ts';
import { hasValidSignature } from '../../http/signedUrls.ts';
import { LIMITS } from '../../limits.ts';
import { findImageVisibility } from './queries.ts';
import { uploadedImageSchema } from './schemas.ts';
import { ensureImageFile, saveImage, signImage } from './service.ts';

const UPLOAD_RATE_LIMIT: RateLimit = {
  name: 'imageUploads',
  maxPoints: 200,
  durationSeconds: secondsInHour,
};
const THUMBNAIL_WIDTH = 360;
/** `private`, because a shared cache would keep serving an image after its content is hidden. */
const IMAGE_CACHE_CONTROL = 'private, max-age=86400';

const imageRequestSchema = z.object({ id: idSchema, width: imageWidthSchema.optional() });

export const imageRouter = Router();

imageRouter.post(
  '/images',
  receiveFile(LIMITS.image),
  defineOperation(
    {
      summary: 'Upload an image',
      access: MEMBER_ACCESS,
      request: {},
      hasFile: true,
      response: uploadedImageSchema.extend({ thumbUrl: mediaUrlSchema }),
      errors: { 400: ['image_unsupported'], 413: ['image_too_large'] },
    },
    async ({ request, user }, services) => {
      await services.rateLimiter.consumePoints(UPLOAD_RATE_LIMIT, user.id);
      const savedImage = await saveImage(services, user.id, requireFile(request).buffer);
      const image = signImage(services.secret, savedImage);
      return { ...image, thumbUrl: `${image.mediaUrl}&width=${THUMBNAIL_WIDTH}` };
    },
  ),
);

imageRouter.get('/images/:id.webp', async (request, response) => {
  const { db, storage } = request.app.locals.services;
  const { id, width } = parseInput(imageRequestSchema, {
    ...request.params,
    width: request.query.width,
  });

  const image = await findImageVisibility(db, id);
  const isAuthorized = hasValidSignature(request) || image?.isPublic;
  requireFound(isAuthorized ? image : null, `imageId=${id}`);
  sendStoredFile(response, await ensureImageFile(storage, id, width), IMAGE_CACHE_CONTROL);
});
