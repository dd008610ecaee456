import { Router, type RequestHandler } from 'express';
import { z } from 'zod';

import { parseInput } from '../../http/parseInput.ts';
import { idSchema } from '../../http/schemas.ts';
import {
  imageWidthSchema,
  IMMUTABLE_CACHE_CONTROL,
  sendStoredFile,
} from '../../http/sendStoredFile.ts';
import { localeSchema } from '../../locales.ts';
import { ensureArtworkFile, type ArtworkVariant } from './service.ts';

const artworkRequestSchema = z.object({
  titleId: idSchema,
  version: z.string().regex(/^[0-9a-f]{1,8}$/),
  locale: localeSchema.default('en-US'),
  width: imageWidthSchema.prefault('720'),
});

const trailerParamsSchema = z.object({ fileName: z.string().regex(/^[\w-]{1,100}\.mp4$/) });

function createArtworkHandler(variant: ArtworkVariant): RequestHandler {
  return async (request, response) => {
    const input = parseInput(artworkRequestSchema, {
      ...request.params,
      width: request.query.width,
    });
    const key = await ensureArtworkFile(request.app.locals.services, { ...input, variant });
    sendStoredFile(response, key, IMMUTABLE_CACHE_CONTROL);
  };
}

export const artworkRouter = Router();

artworkRouter.get('/posters/:titleId/:version/:locale.webp', createArtworkHandler('poster'));
artworkRouter.get('/backdrops/:titleId/:version.webp', createArtworkHandler('backdrop'));
artworkRouter.get('/backgrounds/:titleId/:version.webp', createArtworkHandler('background'));

artworkRouter.get('/trailers/:fileName', (request, response) => {
  const { fileName } = parseInput(trailerParamsSchema, request.params);
  sendStoredFile(response, `trailers/${fileName}`, IMMUTABLE_CACHE_CONTROL);
});
