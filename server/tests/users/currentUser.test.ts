import { describe, expect, it } from 'vitest';

import { createUser, createUsers } from '../support/users.ts';

describe('PATCH /me', () => {
  it('changes only the fields that it is given', async () => {
    const user = await createUser({ displayName: 'Ana' });

    const { body } = await user.api.patch('/me').send({ locale: 'es-419' });

    expect(body).toMatchObject({ locale: 'es-419', displayName: 'Ana', handle: user.handle });
  });

  it('ignores a role', async () => {
    const user = await createUser();

    const { body } = await user.api.patch('/me').send({ role: 'staff' });

    expect(body.role).toBe('member');
  });

  it("refuses another user's handle in any case", async () => {
    const [user, holder] = await createUsers(2);

    const { body } = await user.api.patch('/me').send({ handle: holder.handle.toUpperCase() });

    expect(body).toMatchObject({ status: 409, code: 'handle_taken' });
  });

  it.each(['ab', 'a'.repeat(21), 'two words', 'joão'])('refuses the handle %j', async (handle) => {
    const user = await createUser();

    const { status } = await user.api.patch('/me').send({ handle });

    expect(status).toBe(400);
  });

  it.each([
    ['decomposed accents and padding', '  Jose\u0301 ', 'Jos\u00e9'],
    ['50 emoji', '🎬'.repeat(50), '🎬'.repeat(50)],
  ])('normalizes and accepts a display name of %s', async (_name, displayName, expected) => {
    const user = await createUser();

    const { body } = await user.api.patch('/me').send({ displayName });

    expect(body.displayName).toBe(expected);
  });

  it.each(['   ', 'a'.repeat(51), 'a\0b'])('refuses the display name %j', async (displayName) => {
    const user = await createUser();

    const { status } = await user.api.patch('/me').send({ displayName });

    expect(status).toBe(400);
  });
});

describe('GET /handles/:handle', () => {
  it("reports another user's handle as taken", async () => {
    const [user, holder] = await createUsers(2);

    const { body } = await user.api.get(`/handles/${holder.handle}`);

    expect(body.isAvailable).toBe(false);
  });

  it("reports the user's own handle as available", async () => {
    const user = await createUser();

    const { body } = await user.api.get(`/handles/${user.handle}`);

    expect(body.isAvailable).toBe(true);
  });
});
