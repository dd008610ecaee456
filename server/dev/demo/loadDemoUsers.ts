import type { PoolClient } from 'pg';

import { executeStatement } from '../../src/db/query.ts';
import { updateUserRole } from '../../src/features/moderation/userQueries.ts';
import { createAccount } from '../../src/features/users/service.ts';
import { TEST_LOGINS } from '../testLogins.ts';
import type { DemoUser } from './demoContext.ts';
import { listDemoProfiles } from './demoProfiles.ts';

export async function loadDemoUsers(db: PoolClient): Promise<DemoUser[]> {
  const users: DemoUser[] = [];
  for (const profile of listDemoProfiles()) {
    const id = await createAccount(db, profile);
    await executeStatement(
      db,
      `UPDATE users
          SET bio = $2, city = $3, is_onboarded = true, created_at = now() - interval '2 years'
        WHERE id = $1`,
      [id, profile.bio, profile.city],
    );
    users.push({ ...profile, id });
  }
  await updateUserRole(db, TEST_LOGINS.staff.email, 'staff');
  return users;
}
