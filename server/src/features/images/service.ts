import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { MediaStorage } from '../../adapters/storage.ts';
import type { Queryable } from '../../db/query.ts';
import { runInTransaction } from '../../db/transactions.ts';
import { signUrl } from '../../http/signedUrls.ts';
import type { Services } from '../../services.ts';
import { encodeImage } from './encodeImage.ts';
import {
  deleteExpiredImages,
  deleteUserImages,
  insertImage,
  retainReferencedImages,
} from './queries.ts';
import type { UploadedImage } from './schemas.ts';

function getDirectoryKey(imageId: string): string {
  return `images/${imageId}`;
}

function getFileKey(imageId: string, width?: number): string {
  return `${getDirectoryKey(imageId)}/${width ?? 'original'}.webp`;
}

export async function saveImage(
  { db, storage }: { db: Queryable; storage: MediaStorage },
  userId: string,
  file: Buffer,
): Promise<UploadedImage> {
  const { data, ...metadata } = await encodeImage(file);
  // The row comes first: the cleanup job finds a row without a file, but not the reverse.
  const image = await insertImage(db, userId, { id: randomUUID(), ...metadata });
  await storage.writeFile(getFileKey(image.id), data);
  return image;
}

export function signImage(secret: string, image: UploadedImage): UploadedImage {
  return { ...image, mediaUrl: signUrl(secret, image.mediaUrl) };
}

/** Returns the storage key of the original, or of its rendition at `width`, made on first use. */
export async function ensureImageFile(
  storage: MediaStorage,
  imageId: string,
  width?: number,
): Promise<string> {
  const key = getFileKey(imageId, width);
  if (width !== undefined && !(await storage.hasFile(key))) {
    const original = sharp(storage.resolvePath(getFileKey(imageId)));
    const rendition = await original.resize({ width, withoutEnlargement: true }).webp().toBuffer();
    await storage.writeFile(key, rendition);
  }
  return key;
}

/** A failure to remove files rolls `deleteRows` back, so that a retry finds the images again. */
function removeImages(
  { db, storage }: Services,
  deleteRows: (transaction: Queryable) => Promise<string[]>,
): Promise<void> {
  return runInTransaction(db, async (transaction) => {
    for (const imageId of await deleteRows(transaction)) {
      await storage.removeFiles(getDirectoryKey(imageId));
    }
  });
}

export async function removeUnreferencedImages(services: Services): Promise<void> {
  await retainReferencedImages(services.db);
  await removeImages(services, deleteExpiredImages);
}

export function removeUserImages(services: Services, userId: string): Promise<void> {
  return removeImages(services, (transaction) => deleteUserImages(transaction, userId));
}
