import { expect, it } from 'vitest';

import { deleteExpiredCredentialsJob } from '../../src/features/auth/jobs.ts';
import { db, services, visitor } from '../support/testServer.ts';
import { createUser, signIn } from '../support/users.ts';

function addIdleDays(user, dayCount) {
  return db.query(
    'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1',
    [user.id, dayCount],
  );
}

it('revokes the token on logout', async () => {
  const user = await createUser();

  await user.api.post('/auth/logout').expect(204);

  expect((await user.api.get('/me')).status).toBe(401);
});

it('keeps other devices signed in on logout', async () => {
  const user = await createUser();
  const { token } = await signIn(user.email);

  await visitor.post('/auth/logout').auth(token, { type: 'bearer' }).expect(204);

  expect((await user.api.get('/me')).status).toBe(200);
});

it('expires a session after 90 idle days', async () => {
  const user = await createUser();

  await addIdleDays(user, 90);

  expect((await user.api.get('/me')).status).toBe(401);
});

it('renews a session when it is used', async () => {
  const user = await createUser();
  await addIdleDays(user, 89);

  await user.api.get('/me').expect(200);
  await addIdleDays(user, 89);

  expect((await user.api.get('/me')).status).toBe(200);
});

it('deletes only the expired sessions in the daily job', async () => {
  const [idleUser, activeUser] = [await createUser(), await createUser()];
  await addIdleDays(idleUser, 90);

  await deleteExpiredCredentialsJob.runJob(services);

  const { rows } = await db.query('SELECT user_id FROM sessions WHERE user_id IN ($1, $2)', [
    idleUser.id,
    activeUser.id,
  ]);
  expect(rows).toEqual([{ user_id: activeUser.id }]);
});
