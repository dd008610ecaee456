import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { mediaDirectory, runPendingJobs } from './testServer.ts';

const TRACK_MATRIX_OFFSET = 44;
const QUARTER_TURN_MATRIX = [0, 0x10000, 0, -0x10000, 0, 0];

/** Returns a clip in MPEG-4 Part 2, which the server has to convert. `options` go to ffmpeg. */
export function createClip({ seconds = 2, size = '64x48', options = '' } = {}) {
  const outputPath = path.join(mediaDirectory, `${randomUUID()}.mp4`);
  const source = `testsrc=duration=${seconds}:rate=1:size=${size}`;
  const commandLine = `-loglevel error -f lavfi -i ${source} ${options} -c:v mpeg4`;
  execFileSync('ffmpeg', [...commandLine.split(/ +/), outputPath]);
  return readFileSync(outputPath);
}

/** Writes a quarter turn into the track header's matrix, as a phone held upright does. */
export function rotateClip(clip) {
  const rotatedClip = Buffer.from(clip);
  const matrixOffset = clip.indexOf('tkhd') + TRACK_MATRIX_OFFSET;
  QUARTER_TURN_MATRIX.forEach((value, index) => {
    rotatedClip.writeInt32BE(value, matrixOffset + index * Int32Array.BYTES_PER_ELEMENT);
  });
  return rotatedClip;
}

export const SHORT_CLIP = createClip();

/** Returns the form fields that every chunk of one upload repeats. */
export function createUpload(file, overrides = {}) {
  return { id: randomUUID(), uploadId: randomUUID(), sizeBytes: file.length, ...overrides };
}

export function postChunk(user, upload, chunk, offset = 0) {
  return user.api
    .post('/videos')
    .field({ ...upload, offset })
    .attach('file', chunk, 'chunk');
}

export async function getVideo(user, { id }) {
  const response = await user.api.get(`/videos/${id}`).expect(200);
  return response.body;
}

/** Uploads `file` in one chunk and returns the video after its job has run. */
export async function uploadVideo(user, file = SHORT_CLIP, overrides = {}) {
  const upload = createUpload(file, overrides);
  await postChunk(user, upload, file).expect(200);
  await runPendingJobs();
  return getVideo(user, upload);
}
