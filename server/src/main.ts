import { createSmtpMailer } from './adapters/mail.ts';
import { createPushSenders } from './adapters/pushSenders.ts';
import { createDiskStorage } from './adapters/storage.ts';
import { ffmpegTranscoder, isFfmpegInstalled } from './adapters/videoFfmpeg.ts';
import { readConfig, serverConfigSchema } from './config.ts';
import { createServer } from './createServer.ts';
import { connectToDatabase } from './db/connection.ts';
import { createRateLimiter } from './http/rateLimiter.ts';
import { startWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { prepareDatabase } from './prepareDatabase.ts';
import { exitWithError, waitForShutdownSignal } from './processLifecycle.ts';
import type { Services } from './services.ts';

async function main(): Promise<void> {
  const config = readConfig(serverConfigSchema);
  if (!isFfmpegInstalled()) throw new Error('ffmpeg and ffprobe must be on PATH to process videos');
  const db = await connectToDatabase(config.DATABASE_URL);
  await prepareDatabase(db);

  const services: Services = {
    db,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushSenders: await createPushSenders(),
    storage: createDiskStorage(config.MEDIA_DIRECTORY),
    videoTranscoder: ffmpegTranscoder,
    rateLimiter: createRateLimiter(db),
    secret: config.SECRET,
    contactEmail: config.CONTACT_EMAIL,
  };
  const worker = await startWorker(services);
  const server = await createServer(services, {
    port: config.PORT,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  });
  services.logger.info({ port: server.port }, 'listening');

  await waitForShutdownSignal();
  await Promise.all([server.close(), worker.stop()]);
  await db.end();
}

main().catch(exitWithError);
