import type { Response } from 'express';
import { z } from 'zod';

export const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

/** Images are served in these widths only, which bounds the disk cache. */
export const imageWidthSchema = z.enum(['180', '360', '720', '1280']).transform(Number);

/** Sends the file stored under `key`, with support for Range requests. */
export function sendStoredFile(response: Response, key: string, cacheControl: string): void {
  response.sendFile(response.app.locals.services.storage.resolvePath(key), {
    // The path of the media directory itself may have a segment that starts with a dot.
    dotfiles: 'allow',
    headers: { 'Cache-Control': cacheControl },
  });
}
