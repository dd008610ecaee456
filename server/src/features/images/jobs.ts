import type { Job } from '../../jobs/job.ts';
import { removeUnreferencedImages } from './service.ts';

export const removeUnreferencedImagesJob: Job = {
  name: 'removeUnreferencedImages',
  schedule: '40 6 * * *',
  runJob: removeUnreferencedImages,
};
