import { hasErrorStatus, HTTP_STATUS } from '@/lib/api/ApiError';
import { api, unwrapResponse } from '@/lib/api/client';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import type { AddressBook } from '@/lib/device/addressBook';

import { hashAddress, normalizeAddresses } from './contactHashes';

const BATCH_SIZE = LIMITS.contactHashes.maxCount;

export interface ContactMatchResult {
  /** `limited` means that the daily limit left some addresses unchecked. */
  status: 'complete' | 'limited' | 'denied';
  users: Schemas['ProfileSummary'][];
}

/** Asks for the contacts permission, and sends only the hashes of the addresses. */
export async function matchContacts(addressBook: AddressBook): Promise<ContactMatchResult> {
  if (!(await addressBook.requestPermission())) return { status: 'denied', users: [] };

  const addresses = normalizeAddresses(await addressBook.readAddresses());
  // One user can match by email in one batch and by number in another.
  const usersById = new Map<string, Schemas['ProfileSummary']>();
  try {
    for (let start = 0; start < addresses.length; start += BATCH_SIZE) {
      const hashes = await Promise.all(addresses.slice(start, start + BATCH_SIZE).map(hashAddress));
      const { items } = await unwrapResponse(api.POST('/friends/match', { body: { hashes } }));
      for (const user of items) usersById.set(user.id, user);
    }
  } catch (error) {
    if (!hasErrorStatus(error, HTTP_STATUS.tooManyRequests)) throw error;
    return { status: 'limited', users: [...usersById.values()] };
  }
  return { status: 'complete', users: [...usersById.values()] };
}
