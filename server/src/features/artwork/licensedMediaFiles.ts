import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import sharp from 'sharp';

import { mediaTypeSchema, type MediaType } from './schemas.ts';

const MEDIA_PATH_PATTERN = /([^/\\]+)[/\\._-](poster|backdrop|trailer)\.\w+$/;
const SYSTEM_FILE_PATTERN = /^\.|^(thumbs\.db|desktop\.ini)$/i;
const IMAGE_SIZES = {
  poster: { width: 1280, height: 1920 },
  backdrop: { width: 1280, height: 720 },
};
const MP4_SIGNATURE = { text: 'ftyp', start: 4, end: 7 };

/** A fault of one file, which is reported and skipped. */
export class BadMediaFileError extends Error {}

/** Returns sorted paths relative to `directory`. */
export async function listMediaPaths(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory() && !SYSTEM_FILE_PATTERN.test(entry.name))
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();
}

export function parseMediaPath(mediaPath: string): { identifier: string; mediaType: MediaType } {
  const [, identifier, mediaType] = MEDIA_PATH_PATTERN.exec(mediaPath.toLowerCase()) ?? [];
  if (!identifier) {
    throw new BadMediaFileError('expected <id>/poster.jpg, <id>/backdrop.jpg or <id>/trailer.mp4');
  }
  return { identifier, mediaType: mediaTypeSchema.parse(mediaType) };
}

export async function computeFileHash(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  try {
    await pipeline(createReadStream(filePath), hash);
  } catch (cause) {
    throw new BadMediaFileError(`is not readable (${String(cause)})`, { cause });
  }
  return hash.digest('hex');
}

/** Returns what to store: a trailer as it is, or an image cropped to its aspect ratio. */
export async function convertMediaFile(
  filePath: string,
  mediaType: MediaType,
): Promise<Buffer | Readable> {
  if (mediaType === 'trailer') {
    const { start, end } = MP4_SIGNATURE;
    const signature = await readText(createReadStream(filePath, { start, end }));
    if (signature !== MP4_SIGNATURE.text) throw new BadMediaFileError('is not an MP4 file');
    return createReadStream(filePath);
  }
  try {
    return await sharp(await readFile(filePath))
      .rotate()
      .resize(IMAGE_SIZES[mediaType])
      .webp()
      .toBuffer();
  } catch (cause) {
    throw new BadMediaFileError(`is not a readable image (${String(cause)})`, { cause });
  }
}
