import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { UploadedImage } from './schemas.ts';

const UNREFERENCED_RETENTION_DAYS = 30;

export async function insertImage(
  db: Queryable,
  userId: string,
  image: Omit<UploadedImage, 'mediaUrl'>,
): Promise<UploadedImage> {
  const { mediaUrl } = await querySingleRow<{ mediaUrl: string }>(
    db,
    `INSERT INTO images (id, user_id, width, height, dominant_color) VALUES ($1, $2, $3, $4, $5)
     RETURNING get_image_url(id) AS "mediaUrl"`,
    [image.id, userId, image.width, image.height, image.dominantColor],
  );
  return { ...image, mediaUrl };
}

/**
 * Returns those of `imageIds` that `userId` uploaded. Restarting their retention period locks the
 * rows, so the cleanup job cannot delete one before the caller has stored its reference.
 */
export async function retainOwnImages(
  db: Queryable,
  userId: string,
  imageIds: string[],
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'UPDATE images SET last_referenced_at = now() WHERE user_id = $1 AND id = ANY ($2) RETURNING id',
    [userId, imageIds],
  );
  return rows.map((row) => row.id);
}

/** Like `retainOwnImages`. Returns null for an upload that is missing or another user's. */
export async function retainOwnImage(
  db: Queryable,
  userId: string,
  imageId: string,
): Promise<string | null> {
  const [ownImageId] = await retainOwnImages(db, userId, [imageId]);
  return ownImageId ?? null;
}

export function findImageVisibility(
  db: Queryable,
  imageId: string,
): Promise<{ isPublic: boolean } | null> {
  return queryOptionalRow(
    db,
    `SELECT EXISTS (SELECT FROM image_references WHERE image_id = $1 AND is_public) AS "isPublic"
       FROM images
      WHERE id = $1`,
    [imageId],
  );
}

export async function retainReferencedImages(db: Queryable): Promise<void> {
  await executeStatement(
    db,
    'UPDATE images SET last_referenced_at = now() WHERE id IN (SELECT image_id FROM image_references)',
  );
}

/** Deletes the uploads of deleted accounts and those past their retention. Returns their ids. */
export async function deleteExpiredImages(db: Queryable): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `DELETE FROM images
      WHERE user_id IS NULL OR last_referenced_at < now() - make_interval(days => $1)
     RETURNING id`,
    [UNREFERENCED_RETENTION_DAYS],
  );
  return rows.map((row) => row.id);
}

/** Returns the ids of the deleted uploads. */
export async function deleteUserImages(db: Queryable, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'DELETE FROM images WHERE user_id = $1 RETURNING id',
    [userId],
  );
  return rows.map((row) => row.id);
}
