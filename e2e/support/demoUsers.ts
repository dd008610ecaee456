import { authenticateUser, createApiClient, type TestUser } from './users';

const DEMO_LOGINS = ['member', 'newcomer', 'staff'] as const;

export type DemoLogin = (typeof DEMO_LOGINS)[number];

/** Runs once, before the workers start: concurrent sign-ins would replace each other's code. */
export async function authenticateDemoUsers(): Promise<void> {
  const usersByLogin: Partial<Record<DemoLogin, TestUser>> = {};
  for (const login of DEMO_LOGINS) {
    usersByLogin[login] = await authenticateUser(`${login}@platea.test`);
  }
  process.env.E2E_DEMO_USERS = JSON.stringify(usersByLogin);
}

export function getDemoUser(login: DemoLogin): TestUser {
  const user: TestUser = JSON.parse(process.env.E2E_DEMO_USERS ?? '{}')[login];
  return { ...user, api: createApiClient(user.token) };
}
