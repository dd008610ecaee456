import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Mailer } from './adapters/mail.ts';
import type { PushSenders } from './adapters/push.ts';
import type { MediaStorage } from './adapters/storage.ts';
import type { VideoTranscoder } from './adapters/video.ts';
import type { RateLimiter } from './http/rateLimiter.ts';

/** Everything that routes and jobs depend on. Each entry point assembles its own. */
export interface Services {
  db: Pool;
  logger: Logger;
  mailer: Mailer;
  pushSenders: PushSenders;
  storage: MediaStorage;
  videoTranscoder: VideoTranscoder;
  rateLimiter: RateLimiter;
  /** The key of every HMAC. */
  secret: string;
  /** The address at which members reach the operator. */
  contactEmail: string;
}
