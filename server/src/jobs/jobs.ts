import { purgeAccountJob, resumeAccountPurgesJob } from '../features/accounts/jobs.ts';
import { deleteExpiredCredentialsJob } from '../features/auth/jobs.ts';
import { removeUnreferencedImagesJob } from '../features/images/jobs.ts';
import { removeExpiredImportsJob, runImportStepJob } from '../features/imports/jobs.ts';
import { deleteExpiredListingsJob, linkListedTitlesJob } from '../features/listings/jobs.ts';
import {
  deleteExpiredNotificationsJob,
  fanOutNotificationJob,
  sendPushJob,
} from '../features/notifications/jobs.ts';
import { deleteExpiredIdempotencyKeysJob } from '../features/sync/jobs.ts';
import { buildTrendRecapsJob } from '../features/trends/jobs.ts';
import { deleteExpiredUploadsJob, processVideoJob } from '../features/videos/jobs.ts';
import { unlockInterruptedJobsJob } from './heartbeats.ts';
import type { Job } from './job.ts';

export const jobs: Job[] = [
  buildTrendRecapsJob,
  deleteExpiredCredentialsJob,
  deleteExpiredIdempotencyKeysJob,
  deleteExpiredListingsJob,
  deleteExpiredNotificationsJob,
  deleteExpiredUploadsJob,
  fanOutNotificationJob,
  linkListedTitlesJob,
  processVideoJob,
  purgeAccountJob,
  removeExpiredImportsJob,
  removeUnreferencedImagesJob,
  resumeAccountPurgesJob,
  runImportStepJob,
  sendPushJob,
  unlockInterruptedJobsJob,
];
