import { copyFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import sharp from 'sharp';

import type { VideoTranscoder } from '../src/adapters/video.ts';

const PROCESSING_DELAY_MS = 2000;
const BLANK_FRAME = { width: 640, height: 360, channels: 3, background: '#1D212B' } as const;

/** Stands in for ffmpeg: accepts any file unchanged after a delay, with a blank thumbnail. */
export const copyingTranscoder: VideoTranscoder = {
  async transcodeVideo(sourcePath, outputPath) {
    await copyFile(sourcePath, outputPath);
    await setTimeout(PROCESSING_DELAY_MS);
    const frameImage = await sharp({ create: BLANK_FRAME }).png().toBuffer();
    return { outcome: 'transcoded', durationSeconds: null, frameImage };
  },
};
