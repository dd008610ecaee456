import { secondsInDay } from 'date-fns/constants';

import { computeHmac, computeSha256 } from '../../hashing.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { LIMITS } from '../../limits.ts';
import type { Services } from '../../services.ts';
import type { ProfileSummary } from '../profiles/schemas.ts';
import { runWithUserLock } from '../sync/service.ts';
import { getCurrentUser } from '../users/queries.ts';
import {
  deleteDiscoverableUser,
  getDiscoverySettings,
  listMatchingProfiles,
  upsertDiscoverableUser,
} from './queries.ts';
import type { DiscoveryChanges, DiscoverySettings } from './schemas.ts';

const MATCH_RATE_LIMIT: RateLimit = {
  name: 'contactHashes',
  maxPoints: LIMITS.contactHashes.maxCountPerDay,
  durationSeconds: secondsInDay,
};

function computeKeyedHash(secret: string, contactHash: string): string {
  return computeHmac(secret, 'contact', contactHash);
}

export function computeEmailHash(secret: string, email: string): string {
  return computeKeyedHash(secret, computeSha256(email));
}

export function updateDiscoverySettings(
  { db, secret }: Services,
  userId: string,
  { isDiscoverable, phoneHash }: DiscoveryChanges,
): Promise<DiscoverySettings> {
  return runWithUserLock(db, userId, async (transaction) => {
    if (isDiscoverable) {
      const { email } = await getCurrentUser(transaction, userId);
      await upsertDiscoverableUser(transaction, userId, {
        emailHash: computeEmailHash(secret, email),
        phoneHash: phoneHash && computeKeyedHash(secret, phoneHash),
      });
    } else {
      await deleteDiscoverableUser(transaction, userId);
    }
    return getDiscoverySettings(transaction, userId);
  });
}

/** Compares `contactHashes` with those of discoverable users. Only their number is recorded. */
export async function matchContacts(
  { db, rateLimiter, secret }: Services,
  userId: string,
  contactHashes: string[],
): Promise<ProfileSummary[]> {
  await rateLimiter.consumePoints(MATCH_RATE_LIMIT, userId, contactHashes.length);
  const keyedHashes = contactHashes.map((hash) => computeKeyedHash(secret, hash));
  return listMatchingProfiles(db, userId, keyedHashes);
}
