import type { Queryable } from '../../db/query.ts';
import { runInTransaction } from '../../db/transactions.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import { LIMITS } from '../../limits.ts';
import type { Locale } from '../../locales.ts';
import type { Services } from '../../services.ts';
import { insertContent, replaceLinkedTitles, type ContentKey } from '../contents/queries.ts';
import { requireOwnContent } from '../contents/service.ts';
import { enqueueProcessing } from './processingService.ts';
import type { ChunkFields } from './schemas.ts';
import { deleteVideo, type VideoStores } from './service.ts';
import {
  insertVideo,
  lockExpiredUploads,
  lockUpload,
  resetUpload,
  updateReceivedBytes,
  type Upload,
} from './uploadQueries.ts';
import { appendChunk } from './videoFiles.ts';

const { maxBytes, maxDurationSeconds } = LIMITS.video;

interface Author {
  id: string;
  locale: Locale;
}

function requireWithinLimits({ sizeBytes, durationSec = 0 }: ChunkFields): void {
  if (sizeBytes > maxBytes) {
    throw new HttpError(
      413,
      'video_too_large',
      `sizeBytes=${sizeBytes} exceeds maxBytes=${maxBytes}`,
    );
  }
  if (durationSec > maxDurationSeconds) {
    const detail = `durationSec=${durationSec} exceeds maxDurationSeconds=${maxDurationSeconds}`;
    throw new HttpError(400, 'video_too_long', detail);
  }
}

/** Creates, restarts or continues the upload that `fields` names, and locks it. */
async function openUpload(db: Queryable, author: Author, fields: ChunkFields): Promise<Upload> {
  const key: ContentKey = { id: fields.id, type: 'video', userId: author.id };
  if (await insertContent(db, { ...key, language: author.locale })) {
    await insertVideo(db, fields);
    await replaceLinkedTitles(db, fields.id, fields.titleIds ?? []);
  } else {
    await requireOwnContent(db, key);
  }

  const upload = requireFound(await lockUpload(db, fields.id), `videoId=${fields.id}`);
  const canRestart = upload.status === 'uploading' || upload.status === 'failed';
  return canRestart && upload.uploadId !== fields.uploadId ? resetUpload(db, fields) : upload;
}

/** Ignores a chunk that does not start at `receivedBytes`, so repeating one changes nothing. */
export async function saveChunk(
  { db, storage }: VideoStores,
  author: Author,
  fields: ChunkFields,
  chunk: Buffer,
): Promise<Upload> {
  requireWithinLimits(fields);
  const upload = await openUpload(db, author, fields);
  if (upload.status !== 'uploading' || fields.offset !== upload.receivedBytes) return upload;

  const endOffset = fields.offset + chunk.length;
  if (endOffset > upload.sizeBytes) {
    const detail = `The chunk ends at offset=${endOffset}, beyond sizeBytes=${upload.sizeBytes}`;
    throw new HttpError(400, 'invalid_request', detail);
  }
  await appendChunk(storage, upload.id, fields.offset, chunk);
  const updatedUpload = await updateReceivedBytes(db, upload.id, endOffset);
  if (updatedUpload.status === 'processing') await enqueueProcessing(db, upload.id);
  return updatedUpload;
}

export function deleteExpiredUploads({ db: pool, storage }: Services): Promise<void> {
  return runInTransaction(pool, async (db) => {
    for (const { id } of await lockExpiredUploads(db)) await deleteVideo({ db, storage }, id);
  });
}
