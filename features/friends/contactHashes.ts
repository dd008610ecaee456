import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import type { ContactAddresses } from '@/lib/device/addressBook';

/** Mexico dropped the mobile prefixes 1, 044 and 045 in 2019, but address books still hold them. */
const MEXICAN_MOBILE_PREFIX = /^\+52(1|044|045)(?=\d{10}$)/;
/** An Argentine mobile number has a 9 after the country code, which domestic callers omit. */
const ARGENTINE_PREFIX_WITHOUT_NINE = /^\+54(?=\d{10}$)/;

/**
 * Returns the one E.164 form of a number, or null if `text` cannot be one. A number without a
 * country code is read as belonging to `regionCode`.
 */
export function normalizePhoneNumber(
  text: string,
  regionCode = getLocales()[0].regionCode,
): string | null {
  const country = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  const number = parsePhoneNumberFromString(text, country)
    ?.number.replace(MEXICAN_MOBILE_PREFIX, '+52')
    .replace(ARGENTINE_PREFIX_WITHOUT_NINE, '+549');
  return number && parsePhoneNumberFromString(number)?.isPossible() ? number : null;
}

function normalizeEmail(text: string): string | null {
  return text.includes('@') ? text.trim().toLowerCase() : null;
}

/** Returns each distinct usable address once. Emails come first: every account has one. */
export function normalizeAddresses({ emails, phoneNumbers }: ContactAddresses): string[] {
  const { regionCode } = getLocales()[0];
  const addresses = [
    ...emails.map(normalizeEmail),
    ...phoneNumbers.map((text) => normalizePhoneNumber(text, regionCode)),
  ];
  return [...new Set(addresses)].filter((address) => address !== null);
}

export function hashAddress(normalizedAddress: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, normalizedAddress);
}
