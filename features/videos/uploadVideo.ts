import { randomUUID } from 'expo-crypto';

import { ApiError, HTTP_STATUS } from '@/lib/api/ApiError';
import { api, unwrapResponse } from '@/lib/api/client';
import { LIMITS } from '@/lib/api/generated/limits';
import type { FileAccess } from '@/lib/device/fileAccess';

/** Small enough to arrive within the request timeout at 80 kbit/s. */
const INITIAL_CHUNK_BYTES = 128 * 1024;
/** The chunk size doubles after each chunk that takes less than this. */
const TARGET_CHUNK_DURATION_MS = 1500;
const EMPTY_CHUNK = new Uint8Array();

/** A video file on this phone. */
export interface Clip {
  uri: string;
  sizeBytes: number;
  durationSec: number | null;
}

export interface Upload {
  videoId: string;
  uploadId: string;
  clip: Clip;
  /** The server reads these only when it creates the video. */
  details?: { caption: string; titleIds: string[] };
}

interface UploadOptions {
  fileAccess: FileAccess;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

/** React Native cannot make a Blob of bytes, so FormData cannot carry `chunk`. */
function encodeMultipart(boundary: string, fields: object, chunk: Uint8Array): Uint8Array {
  const disposition = `--${boundary}\r\nContent-Disposition: form-data;`;
  const fieldParts = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${disposition} name="${name}"\r\n\r\n${value}\r\n`);
  const encoder = new TextEncoder();
  const prefix = encoder.encode(
    `${fieldParts.join('')}${disposition} name="file"; filename="chunk"\r\n\r\n`,
  );
  const suffix = encoder.encode(`\r\n--${boundary}--\r\n`);

  const body = new Uint8Array(prefix.length + chunk.length + suffix.length);
  body.set(prefix);
  body.set(chunk, prefix.length);
  body.set(suffix, prefix.length + chunk.length);
  return body;
}

function sendChunk(upload: Upload, offset: number, chunk: Uint8Array, signal: AbortSignal) {
  const boundary = randomUUID();
  const fields = {
    id: upload.videoId,
    uploadId: upload.uploadId,
    sizeBytes: upload.clip.sizeBytes,
    durationSec: upload.clip.durationSec ?? undefined,
    caption: upload.details?.caption,
    titleIds: upload.details?.titleIds.join(','),
    offset,
  };
  return unwrapResponse(
    api.POST('/videos', {
      // `body` checks `fields` against the API's types; `bodySerializer` supplies the file.
      body: { ...fields, file: new Blob() },
      bodySerializer: () => encodeMultipart(boundary, fields, chunk),
      headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      signal,
    }),
  );
}

function throwFileUnavailable(cause: unknown): never {
  throw new ApiError({
    status: HTTP_STATUS.notFound,
    code: 'video_file_unavailable',
    detail: `reading the picked file failed with ${String(cause)}`,
  });
}

/** Sends the bytes that the server lacks, so calling it again after an error resumes the upload. */
export async function uploadVideo(
  upload: Upload,
  { fileAccess, signal, onProgress }: UploadOptions,
): Promise<void> {
  const { uri, sizeBytes } = upload.clip;
  let chunkBytes = INITIAL_CHUNK_BYTES;
  let progress = await sendChunk(upload, 0, EMPTY_CHUNK, signal);

  while (progress.status === 'uploading') {
    const offset = progress.receivedBytes;
    onProgress(offset);
    const length = Math.min(chunkBytes, sizeBytes - offset);
    const chunk = await fileAccess.readBytes(uri, { offset, length }).catch(throwFileUnavailable);
    if (chunk.length === 0) throwFileUnavailable(`end of file at offset=${offset}`);

    const startTimeMs = Date.now();
    progress = await sendChunk(upload, offset, chunk, signal);
    if (Date.now() - startTimeMs < TARGET_CHUNK_DURATION_MS) {
      chunkBytes = Math.min(chunkBytes * 2, LIMITS.video.maxChunkBytes);
    }
  }
}
