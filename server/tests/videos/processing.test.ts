import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { copyingTranscoder } from '../../dev/copyingTranscoder.ts';
import { startProcessingAttempt } from '../../src/features/videos/processingQueries.ts';
import { processVideo } from '../../src/features/videos/processingService.ts';
import { getVideoKeys } from '../../src/features/videos/videoFiles.ts';
import { db, runPendingJobs, services, visitor } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import {
  createClip,
  createUpload,
  getVideo,
  postChunk,
  rotateClip,
  SHORT_CLIP,
  uploadVideo,
} from '../support/videos.ts';

const CORRUPT_FILE = Buffer.from('not a video');
const user = await createUser();

function getMediaPath(video) {
  return services.storage.resolvePath(getVideoKeys(video.id).media);
}

function probeMedia(video) {
  const options = ['-loglevel', 'error', '-show_format', '-show_streams', '-of', 'json'];
  return JSON.parse(execFileSync('ffprobe', [...options, getMediaPath(video)]));
}

async function uploadWithoutProcessing(overrides = {}) {
  const upload = createUpload(SHORT_CLIP, overrides);
  await postChunk(user, upload, SHORT_CLIP).expect(200);
  return upload;
}

describe('transcoding', () => {
  it('publishes the video with its measured duration', async () => {
    const { id } = await uploadVideo(user, createClip({ seconds: 180 }), { durationSec: 1 });

    expect(await getVideo({ api: visitor }, { id })).toMatchObject({
      status: 'ready',
      durationSec: 180,
    });
  });

  it('encodes H.264 and AAC', async () => {
    const clip = createClip({ options: '-f lavfi -i sine=duration=2 -c:a flac -f matroska' });

    const { streams } = probeMedia(await uploadVideo(user, clip));

    expect(streams.map((stream) => stream.codec_name)).toEqual(['h264', 'aac']);
  });

  it.each([
    ['2560x1440', 1920, 1080],
    ['1440x2560', 1080, 1920],
    ['65x49', 64, 48],
  ])('scales %s to %ix%i', async (size, width, height) => {
    const video = await uploadVideo(user, createClip({ size, seconds: 1 }));

    expect(probeMedia(video).streams).toMatchObject([{ width, height }]);
  });

  it('keeps a rotated recording upright', async () => {
    const video = await uploadVideo(user, rotateClip(SHORT_CLIP));

    expect(video.aspectRatio).toBe(48 / 64);
  });

  it('writes the index before the media data', async () => {
    const media = await readFile(getMediaPath(await uploadVideo(user)));

    expect(media.indexOf('moov')).toBeLessThan(media.indexOf('mdat'));
  });

  it('removes the location', async () => {
    const clip = createClip({ options: '-metadata location=-23.5505-046.6333/' });

    const { format } = probeMedia(await uploadVideo(user, clip));

    expect(format.tags).not.toHaveProperty('location');
  });

  it('removes the uploaded original', async () => {
    const video = await uploadVideo(user);

    expect(await services.storage.hasFile(getVideoKeys(video.id).source)).toBe(false);
  });

  it('creates a thumbnail', async () => {
    const video = await uploadVideo(user);

    const response = await visitor.get(video.thumbUrl).expect(200);

    expect(await sharp(response.body).metadata()).toMatchObject({ format: 'webp', width: 64 });
  });

  it('publishes the file unchanged with the stand-in transcoder', async () => {
    const upload = await uploadWithoutProcessing();

    await processVideo({ ...services, videoTranscoder: copyingTranscoder }, upload.id);

    expect(await readFile(getMediaPath(upload))).toEqual(SHORT_CLIP);
  });
});

describe('failures', () => {
  it.each([
    ['a corrupt file', () => CORRUPT_FILE],
    [
      'a truncated file',
      () => createClip({ seconds: 60, options: '-movflags +faststart' }).subarray(0, 8000),
    ],
    [
      'a file without a video stream',
      () => createClip({ options: '-f lavfi -i sine=duration=2 -vn' }),
    ],
    ['a container that is not allowed', () => createClip({ options: '-f avi' })],
  ])('fails %s as unreadable', async (_name, createFile) => {
    const video = await uploadVideo(user, createFile());

    expect(video).toMatchObject({ status: 'failed', failureReason: 'unreadable', mediaUrl: null });
  });

  it('fails a 4-minute video with its actual duration', async () => {
    const video = await uploadVideo(user, createClip({ seconds: 240 }), { durationSec: 10 });

    expect(video).toMatchObject({ status: 'failed', failureReason: 'too_long', durationSec: 240 });
  });

  it('fails a 4-minute video that declares no duration', async () => {
    const clip = createClip({ seconds: 240, options: '-f matroska -live 1' });

    expect(await uploadVideo(user, clip)).toMatchObject({ failureReason: 'too_long' });
  });

  it('publishes a failed video that is posted again, with its caption', async () => {
    const { id } = await uploadVideo(user, CORRUPT_FILE, { caption: 'Take two' });

    const video = await uploadVideo(user, SHORT_CLIP, { id });

    expect(video).toMatchObject({ status: 'ready', failureReason: null, caption: 'Take two' });
  });

  it('leaves no files of a video that is deleted during transcoding', async () => {
    const { id } = await uploadWithoutProcessing();
    async function transcodeVideo(sourcePath, outputPath) {
      const result = await services.videoTranscoder.transcodeVideo(sourcePath, outputPath);
      await user.api.delete(`/videos/${id}`).expect(204);
      return result;
    }

    await processVideo({ ...services, videoTranscoder: { transcodeVideo } }, id);

    expect(await services.storage.hasFile(getVideoKeys(id).directory)).toBe(false);
  });
});

describe('restarts', () => {
  it('publishes a video whose first attempt was interrupted', async () => {
    const upload = await uploadWithoutProcessing();
    await startProcessingAttempt(db, upload.id);

    await runPendingJobs();

    expect(await getVideo(user, upload)).toMatchObject({ status: 'ready' });
  });

  it('ignores the result of an attempt that a later one superseded', async () => {
    const upload = await uploadWithoutProcessing();
    async function transcodeVideo() {
      await startProcessingAttempt(db, upload.id);
      return { outcome: 'unreadable', durationSeconds: null };
    }

    await processVideo({ ...services, videoTranscoder: { transcodeVideo } }, upload.id);

    expect(await getVideo(user, upload)).toMatchObject({ status: 'processing' });
  });

  it('fails a video after three interrupted attempts', async () => {
    const upload = await uploadWithoutProcessing();
    await db.query('UPDATE videos SET attempt_count = 3 WHERE id = $1', [upload.id]);

    await runPendingJobs();

    expect(await getVideo(user, upload)).toMatchObject({ failureReason: 'server_error' });
  });
});
