import { FAN_OUT_JOB_NAME } from '../../src/features/notifications/notifyService.ts';
import { createCommunity, createPost, joinCommunity } from '../support/communities.ts';
import { db } from '../support/testServer.ts';
import { createUsers } from '../support/users.ts';

/** Queues a job that writes to `notifications`, and returns the user whom it notifies. */
export async function enqueueNotificationJob() {
  const [author, recipient] = await createUsers(2);
  const community = await createCommunity(author);
  await joinCommunity(recipient, community);
  await createPost(author, community);
  return recipient;
}

export async function listNotificationJobs() {
  const { rows } = await db.query(
    `SELECT locked_at IS NOT NULL AS "isLocked", attempts AS "attemptCount"
       FROM graphile_worker.jobs
      WHERE task_identifier = $1`,
    [FAN_OUT_JOB_NAME],
  );
  return rows;
}

export async function listNotificationTypes(user) {
  const response = await user.api.get('/notifications').expect(200);
  return response.body.items.map(({ type }) => type);
}
