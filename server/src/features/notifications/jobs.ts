import { runInTransaction } from '../../db/transactions.ts';
import type { Job } from '../../jobs/job.ts';
import { findVisibleContent } from '../contents/queries.ts';
import { FAN_OUT_JOB_NAME, notifyRecipients, PUSH_JOB_NAME } from './notifyService.ts';
import { deliverPush } from './pushService.ts';
import { deleteExpiredNotifications } from './queries.ts';
import { notificationEventSchema, pushDeliverySchema } from './schemas.ts';

export const fanOutNotificationJob: Job = {
  name: FAN_OUT_JOB_NAME,
  async runJob({ db }, payload) {
    const event = notificationEventSchema.parse(payload);
    await runInTransaction(db, async (transaction) => {
      // The content may have been deleted or hidden while the job waited.
      if (event.contentId && !(await findVisibleContent(transaction, null, event.contentId)))
        return;
      await notifyRecipients(transaction, event);
    });
  },
};

export const sendPushJob: Job = {
  name: PUSH_JOB_NAME,
  runJob: (services, payload) => deliverPush(services, pushDeliverySchema.parse(payload)),
};

export const deleteExpiredNotificationsJob: Job = {
  name: 'deleteExpiredNotifications',
  schedule: '20 6 * * *',
  runJob: ({ db }) => deleteExpiredNotifications(db),
};
