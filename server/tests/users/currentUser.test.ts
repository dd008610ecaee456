import { describe, expect, it } from 'vitest';

import { uploadImage } from '../support/images.ts';
import { visitor } from '../support/testServer.ts';
import { createUser, createUsers } from '../support/users.ts';

describe('PATCH /me', () => {
  it('changes only the fields that it is given', async () => {
    const user = await createUser({ displayName: 'Ana' });

    const { body } = await user.api.patch('/me').send({ locale: 'es-419' });

    expect(body).toMatchObject({ locale: 'es-419', displayName: 'Ana', handle: user.handle });
  });

  it('keeps the bio, city and avatar when another field changes', async () => {
    const user = await createUser();
    const details = {
      bio: 'Third row.',
      city: 'Lima',
      avatarImageId: (await uploadImage(user)).id,
    };
    await user.api.patch('/me').send(details).expect(200);

    const { body } = await user.api.patch('/me').send({ displayName: 'Ana' });

    expect(body).toMatchObject({ bio: 'Third row.', city: 'Lima', avatarUrl: expect.any(String) });
  });

  it.each([null, '', '  '])('removes the city when given %j', async (city) => {
    const user = await createUser();
    await user.api.patch('/me').send({ city: 'Lima' }).expect(200);

    const { body } = await user.api.patch('/me').send({ city });

    expect(body.city).toBeNull();
  });

  it('refuses a bio of 161 characters', async () => {
    const user = await createUser();

    const { status } = await user.api.patch('/me').send({ bio: 'a'.repeat(161) });

    expect(status).toBe(400);
  });

  it('makes an avatar readable by visitors', async () => {
    const user = await createUser();
    const image = await uploadImage(user);

    const { body } = await user.api.patch('/me').send({ avatarImageId: image.id });

    await visitor.get(body.avatarUrl).expect(200);
  });

  it('withdraws a removed avatar', async () => {
    const user = await createUser();
    const image = await uploadImage(user);
    const { body } = await user.api.patch('/me').send({ avatarImageId: image.id });

    await user.api.patch('/me').send({ avatarImageId: null }).expect(200);

    await visitor.get(body.avatarUrl).expect(404);
  });

  it("refuses another user's upload as the avatar", async () => {
    const [user, uploader] = await createUsers(2);
    const image = await uploadImage(uploader);

    const { body } = await user.api.patch('/me').send({ avatarImageId: image.id });

    expect(body).toMatchObject({ status: 400, code: 'avatar_not_found' });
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

  it.each(['   ', 'a'.repeat(51), 'a\0b', '\u200b \u3164'])(
    'refuses the display name %j',
    async (displayName) => {
      const user = await createUser();

      const { status } = await user.api.patch('/me').send({ displayName });

      expect(status).toBe(400);
    },
  );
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
