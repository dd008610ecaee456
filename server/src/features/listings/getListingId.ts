import { v5 as createNameBasedUuid } from 'uuid';

/** Changing this value would make the next import duplicate every theater and channel. */
const LISTINGS_NAMESPACE = 'b3a5e0f4-52c1-4d7a-8e96-71d4c09a2f68';

/** Returns the same id for the same `keyParts`, which is what makes imports idempotent. */
export function getListingId(...keyParts: (string | number | null | undefined)[]): string {
  return createNameBasedUuid(JSON.stringify(keyParts).toLowerCase(), LISTINGS_NAMESPACE);
}
