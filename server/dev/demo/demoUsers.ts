import { TEST_LOGINS } from '../testLogins.ts';
import type { DemoUser } from './demoContext.ts';

export function getTestUser(users: DemoUser[], loginName: keyof typeof TEST_LOGINS): DemoUser {
  const { email } = TEST_LOGINS[loginName];
  const testUser = users.find((user) => user.email === email);
  if (!testUser) throw new Error(`No demo user has email=${email}`);
  return testUser;
}

/** Returns the users that are not test logins. */
export function listGeneratedUsers(users: DemoUser[]): DemoUser[] {
  const testEmails = Object.values(TEST_LOGINS).map(({ email }) => email);
  return users.filter((user) => !testEmails.includes(user.email));
}
