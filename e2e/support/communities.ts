import { randomUUID } from 'node:crypto';

import { createUniqueHandle, readBody, type TestUser } from './users';

export function createCommunity(owner: TestUser) {
  return readBody(
    owner.api.PUT('/communities/{id}', {
      params: { path: { id: randomUUID() } },
      body: { name: `Noir Club ${createUniqueHandle()}` },
    }),
  );
}

export async function joinCommunity(user: TestUser, { id }: { id: string }): Promise<void> {
  await user.api.PUT('/communities/{id}/membership', { params: { path: { id } } });
}
