import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';

import { addSeconds } from 'date-fns/addSeconds';
import sharp from 'sharp';

import type { Queryable } from '../../db/query.ts';
import { runInTransaction } from '../../db/transactions.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { Services } from '../../services.ts';
import { setContentPublic } from '../contents/queries.ts';
import { encodeImage } from '../images/encodeImage.ts';
import {
  saveProcessingResult,
  startProcessingAttempt,
  type ProcessingAttempt,
  type ProcessingResult,
} from './processingQueries.ts';
import { getVideoKeys } from './videoFiles.ts';

export const PROCESS_VIDEO_JOB_NAME = 'processVideo';

const MAX_ATTEMPT_COUNT = 3;
/** Below the worker's concurrency, so that long transcodes never delay the other jobs. */
const MAX_CONCURRENT_TRANSCODES = 2;
const POSTPONEMENT_SECONDS = 5;
const MAX_THUMBNAIL_DIMENSION = 1280;

let activeTranscodeCount = 0;

export function enqueueProcessing(db: Queryable, videoId: string, runAt?: Date): Promise<void> {
  const jobKey = `${PROCESS_VIDEO_JOB_NAME}:${videoId}`;
  return enqueueJob(db, PROCESS_VIDEO_JOB_NAME, { videoId }, { jobKey, runAt });
}

async function createThumbnail(frameImage: Buffer) {
  const resizedFrame = await sharp(frameImage)
    .resize(MAX_THUMBNAIL_DIMENSION, MAX_THUMBNAIL_DIMENSION, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toBuffer();
  return encodeImage(resizedFrame);
}

function failVideo(
  { db, storage }: Services,
  attempt: ProcessingAttempt,
  result: ProcessingResult,
): Promise<void> {
  return runInTransaction(db, async (transaction) => {
    if (!(await saveProcessingResult(transaction, attempt, result))) return;
    await storage.removeFiles(getVideoKeys(attempt.videoId).directory);
  });
}

async function transcodeAndPublish(services: Services, attempt: ProcessingAttempt): Promise<void> {
  const { db, storage, videoTranscoder } = services;
  const keys = getVideoKeys(attempt.videoId);
  // The ffmpeg of a killed server may still be writing its own output.
  const outputPath = storage.resolvePath(`${keys.uploadDirectory}/${randomUUID()}.mp4`);
  const result = await videoTranscoder.transcodeVideo(storage.resolvePath(keys.source), outputPath);
  const { durationSeconds } = result;
  if (result.outcome !== 'transcoded') {
    await failVideo(services, attempt, { durationSeconds, failureReason: result.outcome });
    return;
  }

  const { data, width, height, dominantColor } = await createThumbnail(result.frameImage);
  const metadata = { durationSeconds, dominantColor, aspectRatio: width / height };
  const isPublished = await runInTransaction(db, async (transaction) => {
    if (!(await saveProcessingResult(transaction, attempt, metadata))) return false;
    await setContentPublic(transaction, attempt.videoId, true);
    await rename(outputPath, storage.resolvePath(keys.media));
    await storage.writeFile(keys.thumbnail, data);
    return true;
  });
  if (isPublished) await storage.removeFiles(keys.uploadDirectory);
}

async function runProcessingAttempt(services: Services, videoId: string): Promise<void> {
  const attempt = await startProcessingAttempt(services.db, videoId);
  if (!attempt) return;
  if (attempt.attemptCount > MAX_ATTEMPT_COUNT) {
    await failVideo(services, attempt, { durationSeconds: null, failureReason: 'server_error' });
    return;
  }
  await transcodeAndPublish(services, attempt);
}

export async function processVideo(services: Services, videoId: string): Promise<void> {
  if (activeTranscodeCount >= MAX_CONCURRENT_TRANSCODES) {
    await enqueueProcessing(services.db, videoId, addSeconds(new Date(), POSTPONEMENT_SECONDS));
    return;
  }
  activeTranscodeCount += 1;
  try {
    await runProcessingAttempt(services, videoId);
  } finally {
    activeTranscodeCount -= 1;
  }
}
