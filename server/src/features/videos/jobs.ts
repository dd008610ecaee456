import { z } from 'zod';

import { idSchema } from '../../http/schemas.ts';
import type { Job } from '../../jobs/job.ts';
import { PROCESS_VIDEO_JOB_NAME, processVideo } from './processingService.ts';
import { deleteExpiredUploads } from './uploadService.ts';

const payloadSchema = z.object({ videoId: idSchema });

export const processVideoJob: Job = {
  name: PROCESS_VIDEO_JOB_NAME,
  runJob: (services, payload) => processVideo(services, payloadSchema.parse(payload).videoId),
};

export const deleteExpiredUploadsJob: Job = {
  name: 'deleteExpiredUploads',
  schedule: '*/15 * * * *',
  runJob: deleteExpiredUploads,
};
