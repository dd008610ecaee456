/** Overrides the API address. End-to-end tests set it, because their server has a random port. */
export const API_URL_STORAGE_KEY = 'dev:apiUrl';

/** Prefixes the localStorage keys that stand in for the keychain. */
export const SECURE_STORAGE_KEY_PREFIX = 'dev:secure:';
