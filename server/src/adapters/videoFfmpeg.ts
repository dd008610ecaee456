import { execFile, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';

import { milliseconds } from 'date-fns/milliseconds';
import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import type { TranscodeResult, VideoTranscoder } from './video.ts';

const { maxDurationSeconds } = LIMITS.video;
const COMMANDS = ['ffmpeg', 'ffprobe'] as const;
const COMMAND_TIMEOUT_MS = milliseconds({ minutes: 30 });
const MAX_STDOUT_BYTES = 16 * 1024 * 1024;
/** ffmpeg exits with this code after SIGINT or SIGTERM. */
const INTERRUPTED_EXIT_CODE = 255;
/** ffmpeg reports success for a truncated source, whose output is shorter than its header says. */
const MAX_MISSING_SECONDS = 2;
const THUMBNAIL_POSITION_FRACTION = 0.1;

/** Without these lists, a playlist that is uploaded as a video would read other files and URLs. */
const INPUT_OPTIONS = ['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska'];

/** Fits 1920×1080 or 1080×1920 without enlarging. ffmpeg applies the source's rotation first. */
const SCALE_FILTER = [
  "scale=w='min(iw,if(gt(iw,ih),1920,1080))'",
  "h='min(ih,if(gt(iw,ih),1080,1920))'",
  'force_original_aspect_ratio=decrease',
  'force_divisible_by=2',
].join(':');

const OUTPUT_OPTIONS = [
  ['-map', '0:V:0', '-map', '0:a:0?'],
  ['-map_metadata', '-1', '-map_chapters', '-1'],
  ['-vf', SCALE_FILTER, '-fpsmax', '60', '-pix_fmt', 'yuv420p'],
  ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-maxrate', '6M', '-bufsize', '12M'],
  ['-c:a', 'aac', '-ac', '2', '-b:a', '128k'],
  // A streamed recording declares no duration. One extra second reveals that it is too long.
  ['-t', String(maxDurationSeconds + 1)],
  ['-movflags', '+faststart', '-f', 'mp4', '-y'],
].flat();

const refusedInputErrorSchema = z.object({
  code: z.int().refine((exitCode) => exitCode !== INTERRUPTED_EXIT_CODE),
});

async function runCommand(command: (typeof COMMANDS)[number], options: string[]): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(
    command,
    ['-loglevel', 'fatal', ...INPUT_OPTIONS, ...options],
    {
      encoding: 'buffer',
      maxBuffer: MAX_STDOUT_BYTES,
      timeout: COMMAND_TIMEOUT_MS,
      killSignal: 'SIGKILL',
    },
  );
  return stdout;
}

/** Returns whole seconds, or null if the file declares no duration. */
async function probeDuration(filePath: string): Promise<number | null> {
  const options = ['-show_entries', 'format=duration', '-of', 'csv=p=0', filePath];
  const durationSeconds = Number.parseFloat(String(await runCommand('ffprobe', options)));
  return Number.isNaN(durationSeconds) ? null : Math.round(durationSeconds);
}

function extractFrame(videoPath: string, positionSeconds: number): Promise<Buffer> {
  // An exact seek finds no frame after the last one, whereas a preceding keyframe always exists.
  const inputOptions = ['-noaccurate_seek', '-ss', positionSeconds.toFixed(1), '-i', videoPath];
  const outputOptions = [
    '-vf',
    'thumbnail=30',
    '-frames:v',
    '1',
    '-c:v',
    'png',
    '-f',
    'image2pipe',
  ];
  return runCommand('ffmpeg', [...inputOptions, ...outputOptions, 'pipe:1']);
}

async function convertSource(sourcePath: string, outputPath: string): Promise<TranscodeResult> {
  const declaredSeconds = (await probeDuration(sourcePath)) ?? 0;
  if (declaredSeconds > maxDurationSeconds) {
    return { outcome: 'too_long', durationSeconds: declaredSeconds };
  }

  await runCommand('ffmpeg', ['-i', sourcePath, ...OUTPUT_OPTIONS, outputPath]);
  const durationSeconds = await probeDuration(outputPath);
  if (durationSeconds === null || durationSeconds < declaredSeconds - MAX_MISSING_SECONDS) {
    return { outcome: 'unreadable', durationSeconds: null };
  }
  if (durationSeconds > maxDurationSeconds) return { outcome: 'too_long', durationSeconds: null };

  const frameImage = await extractFrame(outputPath, durationSeconds * THUMBNAIL_POSITION_FRACTION);
  return { outcome: 'transcoded', durationSeconds, frameImage };
}

export function isFfmpegInstalled(): boolean {
  return COMMANDS.every((command) => spawnSync(command, ['-version']).status === 0);
}

export const ffmpegTranscoder: VideoTranscoder = {
  async transcodeVideo(sourcePath, outputPath) {
    try {
      return await convertSource(sourcePath, outputPath);
    } catch (error) {
      if (!refusedInputErrorSchema.safeParse(error).success) throw error;
      return { outcome: 'unreadable', durationSeconds: null };
    }
  },
};
