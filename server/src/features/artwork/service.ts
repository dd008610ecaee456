import pLimit from 'p-limit';
import sharp from 'sharp';

import type { MediaStorage } from '../../adapters/storage.ts';
import { requireFound } from '../../http/HttpError.ts';
import type { Locale } from '../../locales.ts';
import type { Services } from '../../services.ts';
import { deriveArtwork } from './deriveArtwork.ts';
import { findArtworkSource, type ArtworkSource } from './queries.ts';
import { renderBackdrop, renderPoster } from './renderArtwork.ts';

/** Each render holds megabytes of pixels, and a thread that file reads also need. */
const MAX_CONCURRENT_RENDER_COUNT = 2;
const limitRenderConcurrency = pLimit(MAX_CONCURRENT_RENDER_COUNT);

// Every result is stored as a file, so sharp's own cache would only hold memory.
sharp.cache(false);

/** A background is the backdrop without its glyph. */
export type ArtworkVariant = 'poster' | 'backdrop' | 'background';

interface ArtworkRequest {
  titleId: string;
  version: string;
  variant: ArtworkVariant;
  locale: Locale;
  width: number;
}

function getCacheKey({ titleId, version, variant, locale, width }: ArtworkRequest): string {
  return `artwork-cache/${titleId}/${version}-${variant}-${locale}-${width}.webp`;
}

function renderVariant(
  storage: MediaStorage,
  title: ArtworkSource,
  { variant, width }: ArtworkRequest,
): Promise<Buffer> {
  const licensedKey = variant === 'poster' ? title.posterKey : title.backdropKey;
  if (licensedKey) return sharp(storage.resolvePath(licensedKey)).resize(width).webp().toBuffer();

  const artwork = title.artwork ?? deriveArtwork(title.id, title.genres);
  return variant === 'poster'
    ? renderPoster({ artwork, name: title.name, year: title.year, width })
    : renderBackdrop({ artwork, width, hasGlyph: variant === 'backdrop' });
}

/** Renders the image unless it is cached, and returns its storage key. */
export async function ensureArtworkFile(
  { db, storage }: Services,
  request: ArtworkRequest,
): Promise<string> {
  const requestedKey = getCacheKey(request);
  if (await storage.hasFile(requestedKey)) return requestedKey;

  // A phone may hold the URL of an earlier version; it gets the current one.
  const source = await findArtworkSource(db, request.titleId, request.locale);
  const title = requireFound(source, `titleId=${request.titleId}`);
  const currentKey = getCacheKey({ ...request, version: title.version });
  if (!(await storage.hasFile(currentKey))) {
    const image = await limitRenderConcurrency(() => renderVariant(storage, title, request));
    await storage.writeFile(currentKey, image);
  }
  return currentKey;
}
