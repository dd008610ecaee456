import type { Pool } from 'pg';

import { createDiskStorage } from '../src/adapters/storage.ts';
import type { VideoTranscoder } from '../src/adapters/video.ts';
import { ffmpegTranscoder, isFfmpegInstalled } from '../src/adapters/videoFfmpeg.ts';
import { createRateLimiter, type RateLimiter } from '../src/http/rateLimiter.ts';
import { createLogger } from '../src/logger.ts';
import type { Services } from '../src/services.ts';
import { copyingTranscoder } from './copyingTranscoder.ts';
import { loggingPushSender } from './loggingPushSender.ts';
import { createMailbox, type Mailbox } from './mailbox.ts';

const RATE_LIMIT_MULTIPLIER = 1000;

function createRaisedRateLimiter(db: Pool): RateLimiter {
  const { consumePoints } = createRateLimiter(db);
  return {
    consumePoints: (limit, key, points) =>
      consumePoints({ ...limit, maxPoints: limit.maxPoints * RATE_LIMIT_MULTIPLIER }, key, points),
  };
}

function selectVideoTranscoder(): VideoTranscoder {
  if (isFfmpegInstalled()) return ffmpegTranscoder;
  console.warn(
    'ffmpeg or ffprobe is not on PATH: videos are stored unchanged, without thumbnails.',
  );
  return copyingTranscoder;
}

export function createDevServices(
  db: Pool,
  mediaDirectory: string,
): Services & { mailer: Mailbox } {
  return {
    db,
    logger: createLogger('warn'),
    mailer: createMailbox(),
    pushSenders: { ios: loggingPushSender, android: loggingPushSender },
    storage: createDiskStorage(mediaDirectory),
    videoTranscoder: selectVideoTranscoder(),
    rateLimiter: createRaisedRateLimiter(db),
    secret: 'development-only-secret',
    contactEmail: 'hello@platea.example',
  };
}
