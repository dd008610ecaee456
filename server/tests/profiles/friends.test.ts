import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { computeSha256 } from '../../src/hashing.ts';
import { blockUser } from '../support/contents.ts';
import { db } from '../support/testServer.ts';
import { createUser, createUsers } from '../support/users.ts';

function generateHashes(hashCount) {
  return Array.from({ length: hashCount }, () => computeSha256(randomUUID()));
}

function setDiscovery(user, changes = {}) {
  return user.api
    .put('/me/discovery')
    .send({ isDiscoverable: true, ...changes })
    .expect(200);
}

function sendHashes(user, hashes) {
  return user.api.post('/friends/match').send({ hashes });
}

async function listMatchIds(user, hashes) {
  const response = await sendHashes(user, hashes).expect(200);
  return response.body.items.map((item) => item.id);
}

/** Returns the rows of every table as one string. */
async function dumpDatabase() {
  const { rows } = await db.query(
    `SELECT query_to_xml(format('SELECT record::text FROM %I AS record', tablename), true, false, '')::text AS xml
       FROM pg_tables WHERE schemaname = 'public'`,
  );
  return rows.map((row) => row.xml).join();
}

describe('POST /friends/match', () => {
  it('does not match a user who has not opted in', async () => {
    const [user, friend] = await createUsers(2);

    expect(await listMatchIds(user, [computeSha256(friend.email)])).toEqual([]);
  });

  it('answers an email match with the public profile and nothing else', async () => {
    const [user, friend] = await createUsers(2);
    await setDiscovery(friend);

    const { body } = await sendHashes(user, [computeSha256(friend.email)]);

    const { id, handle, displayName, avatarUrl, bio } = friend;
    expect(body.items).toEqual([{ id, handle, displayName, avatarUrl, bio, followsViewer: false }]);
  });

  it('matches every user who claims a number', async () => {
    const [user, ...claimants] = await createUsers(3);
    const [phoneHash] = generateHashes(1);
    for (const claimant of claimants) await setDiscovery(claimant, { phoneHash });

    expect(await listMatchIds(user, [phoneHash])).toHaveLength(2);
  });

  it('stops matching a user who opts out', async () => {
    const [user, friend] = await createUsers(2);
    const [phoneHash] = generateHashes(1);
    await setDiscovery(friend, { phoneHash });

    await setDiscovery(friend, { isDiscoverable: false });

    expect(await listMatchIds(user, [phoneHash, computeSha256(friend.email)])).toEqual([]);
  });

  it('does not match the caller', async () => {
    const user = await createUser();
    await setDiscovery(user);

    expect(await listMatchIds(user, [computeSha256(user.email)])).toEqual([]);
  });

  it('does not match a user who has blocked the caller', async () => {
    const [user, blocker] = await createUsers(2);
    await setDiscovery(blocker);
    await blockUser(blocker, user);

    expect(await listMatchIds(user, [computeSha256(blocker.email)])).toEqual([]);
  });

  it('stores no contact hash', async () => {
    const [contactHash] = generateHashes(1);

    await sendHashes(await createUser(), [contactHash]).expect(200);

    expect(await dumpDatabase()).not.toContain(contactHash);
  });

  it.each([
    ['1,001 hashes', generateHashes(1001)],
    ['a value that is not a hash', ['ana@example.com']],
  ])('refuses %s', async (_name, hashes) => {
    await sendHashes(await createUser(), hashes).expect(400);
  });

  it('refuses hash number 5,001 of a day', async () => {
    const user = await createUser();
    const batches = Array.from({ length: 5 }, () => generateHashes(1000));
    for (const batch of batches) await sendHashes(user, batch).expect(200);

    await sendHashes(user, generateHashes(1)).expect(429);
  });
});

describe('PUT /me/discovery', () => {
  it('does not store the unkeyed hash of the number', async () => {
    const [phoneHash] = generateHashes(1);

    await setDiscovery(await createUser(), { phoneHash });

    expect(await dumpDatabase()).not.toContain(phoneHash);
  });

  it.each([
    [{}, { isDiscoverable: true, hasPhoneNumber: true }],
    [{ phoneHash: null }, { isDiscoverable: true, hasPhoneNumber: false }],
    [{ isDiscoverable: false }, { isDiscoverable: false, hasPhoneNumber: false }],
  ])('applies %j to a user with a number', async (changes, expected) => {
    const user = await createUser();
    await setDiscovery(user, { phoneHash: generateHashes(1)[0] });

    await setDiscovery(user, changes);

    expect((await user.api.get('/me/discovery')).body).toEqual(expected);
  });
});
